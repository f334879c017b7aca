import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { FullConfig } from '@playwright/test';
import { getDatabaseUrl, runSql } from './database';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_START_TIMEOUT_MS = 300_000;

type Cleanup = () => Promise<unknown>;

/**
 * Starts the dev server on a throwaway database and serves a preview build, both on free ports.
 * With API_URL set, that running dev server is used instead. Tests read the addresses from the environment.
 */
export default async function startServers({ metadata }: FullConfig) {
  const { default: getPort } = await import('get-port');
  const cleanups: Cleanup[] = [];
  async function runCleanups() {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  const hasOwnServer = process.env.API_URL === undefined;
  const apiUrl = (process.env.API_URL ??= `http://127.0.0.1:${await getPort()}`);
  const results = await Promise.allSettled([
    hasOwnServer && startDevServer(apiUrl, metadata.hasSimulator, cleanups),
    startPreview(apiUrl, await getPort(), metadata.previewMode, cleanups),
  ]);

  const failure = results.find(result => result.status === 'rejected');
  if (!failure) return runCleanups;
  await runCleanups();
  throw failure.reason;
}

async function startDevServer(apiUrl: string, hasSimulator: boolean, cleanups: Cleanup[]) {
  const databaseName = `pitchwire_e2e_${randomBytes(4).toString('hex')}`;
  process.env.E2E_DATABASE_URL = getDatabaseUrl(databaseName);
  process.env.INGEST_TOKEN = randomBytes(24).toString('hex');

  const serverArguments = ['--import', 'tsx', 'dev/main.ts', ...(hasSimulator ? [] : ['--no-simulator'])];
  const server = spawn(process.execPath, serverArguments, {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL, PORT: new URL(apiUrl).port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const serverExit = once(server, 'exit');
  cleanups.push(async () => {
    server.kill('SIGKILL');
    await serverExit;
    await runSql(getDatabaseUrl('postgres'), `drop database if exists ${databaseName} with (force)`);
  });

  const deadline = Date.now() + SERVER_START_TIMEOUT_MS;
  while (!(await isHealthy(apiUrl))) {
    if (server.exitCode !== null) throw new Error(`The dev server exited with code ${server.exitCode}`);
    if (Date.now() > deadline) throw new Error(`${apiUrl}/health failed for ${SERVER_START_TIMEOUT_MS} ms`);
    await setTimeout(250);
  }
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}

async function startPreview(apiUrl: string, port: number, mode: string, cleanups: Cleanup[]) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'pitchwire-preview-'));
  cleanups.push(() => rm(outDir, { recursive: true }));

  await promisify(execFile)('npx', ['vite', 'build', '--mode', mode, '--outDir', outDir], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: mode, VITE_API_URL: apiUrl },
  });

  const { preview } = await import('vite');
  const server = await preview({
    configFile: path.join(ROOT_DIRECTORY, 'vite.config.mjs'),
    build: { outDir },
    preview: { port, strictPort: true },
  });
  cleanups.push(() => server.close());
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
}
