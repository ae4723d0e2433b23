import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSettings } from '../../src/common/settings';
import { assertFields } from '../support/assertions';

const KEYS = { RAIL_BOARD_KEY: 'board-key', RAIL_SERVICE_KEY: 'service-key' };

test('only the board and service keys are required', () => {
  assertFields(parseSettings(KEYS), {
    port: 3000,
    railCallsPerSecond: 40,
    rateLimitPerMinute: 3000,
    railReferenceKey: undefined,
    trustedProxies: [],
    corsOrigins: [],
  });
});

test('the error names each missing or blank key', () => {
  assert.throws(
    () => parseSettings({ RAIL_BOARD_KEY: ' ' }),
    /RAIL_BOARD_KEY: is required; RAIL_SERVICE_KEY: is required/,
  );
});

test('spaces, case and trailing slashes are normalized', () => {
  const settings = parseSettings({
    ...KEYS,
    RAIL_BOARD_URL: ' https://example.com/board/ ',
    CORS_ORIGINS: 'https://A.example.com/, http://localhost:8081',
    LOG_LEVEL: 'WARN',
  });

  assertFields(settings, {
    railBoardUrl: 'https://example.com/board',
    corsOrigins: ['https://a.example.com', 'http://localhost:8081'],
    logLevel: 'warn',
  });
});

for (const [name, value] of Object.entries({
  PORT: 'eighty',
  RAIL_BOARD_URL: 'example.com',
  RAIL_CALLS_PER_SECOND: '0',
  TRUST_PROXY: 'true',
  CORS_ORIGINS: '*',
})) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(() => parseSettings({ ...KEYS, [name]: value }), new RegExp(name));
  });
}
