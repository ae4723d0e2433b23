import { execSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/web');

/** The bundle names this host, and each browser maps it to its own API server's port. */
export const API_HOST = 'rightaway-api.localhost';

/** Builds the production server and the production web export. */
export default function buildProducts(): void {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
  };
  execSync('npm run build', { cwd: ROOT_DIRECTORY, stdio: 'pipe' });
  execSync('npm run export -- --platform web --output-dir ../../artifacts/web', {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: 'pipe',
  });
}
