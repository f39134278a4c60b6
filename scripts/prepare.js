// Brings a checkout to where it can serve. npm also runs this when packing or installing from git.
import { ensureInstalled } from './lib/install.js';
import { ensureWebBuild } from './lib/webBuild.js';

ensureInstalled();
ensureWebBuild();
