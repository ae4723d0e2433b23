import type { LaunchOptions, Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { API_HOST } from './build';

function findChromium(): string {
  const candidates = [
    process.env.CHROMIUM_PATH ?? [],
    'chromium',
    'chromium-browser',
    'google-chrome',
  ].flat();
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Routes the app's API host to `apiPort`, and makes every other host name unresolvable. */
export function getLaunchOptions(apiPort: number): LaunchOptions {
  const rules = `MAP ${API_HOST} 127.0.0.1:${apiPort}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`;
  return { executablePath: findChromium(), args: [`--host-resolver-rules=${rules}`] };
}

/** Writes version 1 records to the app's storage, before the app has loaded. */
export async function seedStorage(page: Page, webUrl: string, dataByName: Record<string, unknown>) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(`${webUrl}/blank`);
  await page.evaluate((records) => {
    for (const [name, data] of Object.entries(records)) {
      localStorage.setItem(`rightaway/${name}`, JSON.stringify({ version: 1, data }));
    }
  }, dataByName);
}

export interface Drag {
  start?: { x: number; y: number };
  deltaX?: number;
  deltaY?: number;
  stepCount?: number;
  stepMs?: number;
}

/** Drags a finger with real touch events, and returns the function that lifts it. */
export async function startTouchDrag(page: Page, drag: Drag): Promise<() => Promise<void>> {
  const { deltaX = 0, deltaY = 0, stepCount = 8, stepMs = 16 } = drag;
  const start = drag.start ?? { x: 195 - deltaX / 2, y: 420 - deltaY / 2 };
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps keep the gesture's velocity independent of the machine's load.
  const startMs = Date.now();
  const getTimestamp = (step: number) => (startMs + step * stepMs) / 1000;

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
    timestamp: getTimestamp(0),
  });
  for (let step = 1; step <= stepCount; step++) {
    const point = {
      x: start.x + (deltaX * step) / stepCount,
      y: start.y + (deltaY * step) / stepCount,
    };
    await Promise.all([
      session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [point],
        timestamp: getTimestamp(step),
      }),
      sleep(stepMs),
    ]);
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: getTimestamp(stepCount + 1),
    });
    await session.detach();
  };
}

export async function performSwipe(page: Page, drag: Drag): Promise<void> {
  const liftFinger = await startTouchDrag(page, drag);
  await liftFinger();
}
