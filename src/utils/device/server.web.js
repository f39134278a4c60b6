export const SERVER_URL = window.location.origin;

export const setupProblem = window.isSecureContext
  ? null
  : 'This connection is not private. Open this site at its https:// address.';
