import { execSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/web');
export const NATIVE_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/native');

/** The bundle names this host, and each browser maps it to its own API server's port. */
export const API_HOST = 'rightaway-api.localhost';

export function exportApp(platforms: string[], outputDirectory: string): void {
  const platformFlags = platforms.map((platform) => `--platform ${platform}`).join(' ');
  execSync(`npm run export -- ${platformFlags} --output-dir "${outputDirectory}"`, {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
    },
    stdio: 'pipe',
  });
}

/** Builds the production server and the production web export. */
export default function buildProducts(): void {
  execSync('npm run build', { cwd: ROOT_DIRECTORY, stdio: 'pipe' });
  exportApp(['web'], WEB_DIRECTORY);
}
