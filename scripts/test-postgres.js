// Runs the server's tests on a throwaway PostgreSQL.
import { availableParallelism } from 'node:os';
import { startPostgres } from './lib/postgres.js';
import { announce, run, testArguments, testsUnder } from './lib/run.js';

announce('Testing the server on PostgreSQL');
const { url } = await startPostgres({ max_connections: '300' });
// One core is left for PostgreSQL.
const tests = testArguments(testsUnder('server'), Math.max(1, availableParallelism() - 1));
run(process.execPath, tests, { env: { TEST_DATABASE_URL: url } });
