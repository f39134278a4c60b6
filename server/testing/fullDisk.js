// Loaded into a server with --import. Its disk is "nearly" or "wholly" full while the file named by
// FULL_WHILE says so.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const FULL_WHILE = process.env.FULL_WHILE;
const fullness = () => fs.existsSync(FULL_WHILE) && fs.readFileSync(FULL_WHILE, 'utf8');
const [{ writeSync }, { statfs }] = [fs, fs.promises];

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2 && fullness() === 'wholly')
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  return writeSync(descriptor, ...rest);
};
fs.promises.statfs = async (path) => ({
  ...(await statfs(path)),
  ...(fullness() && { bavail: 1 }),
});
syncBuiltinESMExports();
