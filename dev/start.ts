import path from 'node:path';

import { listenOnLoopback } from './listenOnLoopback';
import { createMockUpstream } from './mock-upstream/createMockUpstream';
import { loadDataset } from './mock-upstream/dataset';
import { parseScenarioName } from './mock-upstream/scenarios';
import { prepareServerEnvironment } from './serverEnvironment';

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName] ?? defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be an integer from 1 to 65535, not "${value}"`);
  }
  return port;
}

async function startDevelopment(): Promise<void> {
  const appPort = readPort('APP_PORT', 8081);
  const serverPort = readPort('SERVER_PORT', 3000);
  const mockPort = readPort('MOCK_PORT', 3001);
  const scenarioName = parseScenarioName(process.env.SCENARIO ?? 'default');
  const dataset = loadDataset(process.env.CAPTURE_DIRECTORY);

  const mock = await listenOnLoopback(createMockUpstream(dataset, scenarioName), mockPort);
  const serverEnvironment = prepareServerEnvironment({
    port: serverPort,
    mockUrl: mock.url,
    allowedOrigins: [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
    dataset,
    dataDirectory: path.resolve('.cache', `${dataset.name}-${serverPort}`),
  });
  console.log(`Mock upstream: ${mock.url} (${dataset.name} data, scenario ${scenarioName})`);
  console.log(`Browser preview: http://localhost:${appPort}. The first server build takes a few minutes.`);

  // tsx compiles a static import to require(), under which this ES module fails to load RxJS.
  const { concurrently } = await import('concurrently');
  const { result } = concurrently(
    [
      { name: 'server', command: 'cargo run --manifest-path server/Cargo.toml', env: serverEnvironment },
      {
        name: 'app',
        command: `expo start dev --dev-client --localhost --port ${appPort}`,
        env: {
          EXPO_OFFLINE: '1',
          // Otherwise Expo downloads React Native DevTools at start.
          EXPO_UNSTABLE_HEADLESS: '1',
          EXPO_PUBLIC_API_URL: `http://127.0.0.1:${serverPort}`,
          EXPO_PUBLIC_MOCK_URL: mock.url,
        },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  // concurrently has already logged which command failed.
  await result.catch(() => (process.exitCode = 1));
  mock.close();
}

startDevelopment().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
