// Runs the server's tests on a throwaway PostgreSQL.
import { startPostgres } from './lib/postgres.js';
import { announce, runTests } from './lib/run.js';

announce('Testing the server on PostgreSQL');
const { url } = await startPostgres({ max_connections: '300' });
runTests(['server'], { env: { TEST_DATABASE_URL: url } });
