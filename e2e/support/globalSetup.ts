import { execSync } from 'node:child_process';

/** Builds the server and exports the dev entry to dev/dist. REUSE_EXPORT=1 keeps the previous export. */
export default function buildAppAndServer() {
  execSync('cargo build --quiet --locked --manifest-path server/Cargo.toml', { stdio: 'inherit' });
  if (process.env.REUSE_EXPORT !== '1') {
    execSync('npx expo export dev --platform web', {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1' },
    });
  }
}
