import './prepare.js';
import { stopWithNpm } from './lib/stopWithNpm.js';

stopWithNpm();

// Loaded only now, since its dependencies may have just been installed.
await import('./demo/serveDemo.js');
