import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';

import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { createMockUpstream } from '../../dev/mock-upstream/createMockUpstream';
import type { Dataset } from '../../dev/mock-upstream/dataset';
import type { ScenarioName } from '../../dev/mock-upstream/scenarios';
import { prepareServerEnvironment } from '../../dev/serverEnvironment';

const SERVER_BINARY = path.resolve(process.env.CARGO_TARGET_DIR ?? 'server/target', 'debug/cierzo-server');
const START_TIMEOUT_MS = 90_000;

export interface Backend {
  apiUrl: string;
  mockUrl: string;
  stop(): Promise<void>;
}

/** Starts the mock and the real server on free ports, with an empty database. */
export async function startBackend(
  dataset: Dataset,
  scenario: ScenarioName,
  appUrl: string,
): Promise<Backend> {
  const mock = await listenOnLoopback(createMockUpstream(dataset, scenario));
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'cierzo-e2e-'));
  const port = await getPort({ host: '127.0.0.1' });
  const apiUrl = `http://127.0.0.1:${port}`;
  const environment = prepareServerEnvironment({
    port,
    mockUrl: mock.url,
    allowedOrigins: [appUrl],
    dataset,
    dataDirectory,
  });

  const server = spawn(SERVER_BINARY, { env: { ...process.env, ...environment } });
  const exited = once(server, 'close');
  let log = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (chunk) => (log += chunk));

  async function stop() {
    // Graceful shutdown would wait for the browser's open connections.
    server.kill('SIGKILL');
    await exited;
    mock.close();
    rmSync(dataDirectory, { recursive: true });
  }

  try {
    await Promise.race([
      expect(async () => expect((await fetch(`${apiUrl}/health`)).status).toBe(200)).toPass({
        intervals: [100],
        timeout: START_TIMEOUT_MS,
      }),
      exited.then(([exitCode]) => Promise.reject(new Error(`Exit code ${exitCode}`))),
    ]);
  } catch (cause) {
    await stop();
    throw new Error(`The server did not become healthy. Its log:\n${log}`, { cause });
  }
  return { apiUrl, mockUrl: mock.url, stop };
}
