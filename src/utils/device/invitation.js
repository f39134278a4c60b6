/**
 * The invitation in the link that opened the app, once. Phones take no links.
 * @returns {string | null}
 */
export const takeInvitation = () => null;
