import './prepare.js';

// Loaded only now, since its dependencies may have just been installed.
await import('../server/main.js');
