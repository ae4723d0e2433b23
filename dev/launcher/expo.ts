import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

const APP_DIRECTORY = new URL('../../apps/mobile/', import.meta.url);

interface ExpoOptions {
  port: number;
  apiUrl: string;
  isLan: boolean;
}

export function spawnExpo({ port, apiUrl, isLan }: ExpoOptions): ChildProcess {
  const cliPath = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
  const hostFlag = isLan ? '--lan' : '--localhost';
  return spawn(process.execPath, [cliPath, 'start', hostFlag, '--port', String(port)], {
    cwd: APP_DIRECTORY,
    // Expo shows its QR code only on a terminal.
    stdio: 'inherit',
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      // Stops Expo from downloading the DevTools shell at start.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_ENVIRONMENT_LABEL: 'Sample data',
    },
  });
}
