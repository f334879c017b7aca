import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../../support/ports.js';

const runProgram = promisify(execFile);

// PostgreSQL refuses to run as root.
const IS_ROOT = process.getuid() === 0;

/** Starts a PostgreSQL cluster in a temporary directory, on a free loopback port. */
export async function startCluster() {
  const { stdout: binDirectory } = await runProgram('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'pitchwire-faults-'));
  if (IS_ROOT) await runProgram('chown', ['postgres', directory]);

  function runPgCtl(...pgCtlArguments: string[]) {
    const command = [join(binDirectory.trim(), 'pg_ctl'), '--pgdata', directory, ...pgCtlArguments];
    const [program, ...programArguments] = IS_ROOT
      ? ['runuser', '-u', 'postgres', '--', ...command]
      : command;
    return runProgram(program, programArguments, { cwd: directory });
  }

  const port = await findFreePort();
  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory}`;
  const start = () => runPgCtl('start', '--log', join(directory, 'server.log'), '--options', serverOptions);
  const stop = (mode: 'fast' | 'immediate') => runPgCtl('stop', '--mode', mode);

  await runPgCtl(
    'init',
    '--options',
    '--auth trust --username postgres --encoding UTF8 --no-locale --no-sync',
  );
  await start();
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop('immediate').finally(() => rm(directory, { recursive: true })),
  };
}
