import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { findLanAddress } from '../launcher/lan-address';
import { assertPortAvailable, parsePorts } from '../launcher/ports';

const createIpv4 = (address) => ({ family: 'IPv4', address });

test('the LAN address skips loopback, IPv6, link-local and virtual interfaces', () => {
  const interfaces = {
    lo: [createIpv4('127.0.0.1')],
    docker0: [createIpv4('172.17.0.1')],
    utun3: [createIpv4('10.8.0.2')],
    'vEthernet (WSL)': [createIpv4('172.20.0.1')],
    eth0: [createIpv4('169.254.3.7')],
    en0: [{ family: 'IPv6', address: 'fe80::1' }, createIpv4('192.168.1.23')],
  };
  assert.equal(findLanAddress(interfaces), '192.168.1.23');
});

test('a computer with only a public address has no LAN address', () => {
  assert.throws(() => findLanAddress({ eth0: [createIpv4('203.0.113.5')] }), /No private IPv4/);
});

test('each port has a default and an override', () => {
  assert.deepEqual(parsePorts({}), { apiPort: 3000, appPort: 8081 });
  assert.deepEqual(parsePorts({ PORT: '3100', APP_PORT: '8181' }), {
    apiPort: 3100,
    appPort: 8181,
  });
});

test('an invalid port is reported by its variable name', () => {
  assert.throws(() => parsePorts({ APP_PORT: 'eighty' }), /APP_PORT/);
});

test('a port in use is reported with the variable that overrides it', async (t) => {
  const server = createServer().listen(0, '127.0.0.1');
  t.after(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();
  await assert.rejects(assertPortAvailable(port, '127.0.0.1', 'APP_PORT'), /in use.*APP_PORT/);
});
