// Runs the server's tests on a throwaway PostgreSQL cluster. Arguments go to vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from './support/cluster';

const cluster = await startCluster(['fsync=off']);
// Ctrl-C reaches vitest too; this process stays to remove the cluster.
process.on('SIGINT', () => {});
const vitest = spawn('npx', ['vitest', 'run', ...process.argv.slice(2)], {
  cwd: new URL('..', import.meta.url),
  env: { ...process.env, TEST_POSTGRES_URL: cluster.url },
  stdio: 'inherit',
});
const [exitCode] = await once(vitest, 'exit').finally(cluster.remove);
process.exitCode = exitCode ?? 1;
