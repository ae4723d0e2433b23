import { BlockList } from 'node:net';
import type { networkInterfaces } from 'node:os';

// Containers, virtual machines and VPNs have private addresses that a phone cannot reach.
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vm|u?tun|wg)/i;

/** Returns the private IPv4 address at which a phone on the same network reaches this computer. */
export function findLanAddress(interfaces: ReturnType<typeof networkInterfaces>): string {
  const privateRanges = new BlockList();
  privateRanges.addSubnet('10.0.0.0', 8);
  privateRanges.addSubnet('172.16.0.0', 12);
  privateRanges.addSubnet('192.168.0.0', 16);

  const match = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, address }) => family === 'IPv4' && privateRanges.check(address));
  if (!match)
    throw new Error('No private IPv4 address found. Connect to the same Wi-Fi as the phone.');
  return match.address;
}
