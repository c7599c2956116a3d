import { expect, it } from 'vitest';
import { networkAddress } from '../lib/networkAddress';

const ipv4 = (address: string, internal = false) => ({ family: 'IPv4', address, internal });

it('picks the Wi-Fi address over loopback, containers, VPNs and unplugged cables', () => {
  const interfaces = {
    lo: [ipv4('127.0.0.1', true)],
    docker0: [ipv4('198.51.100.1')],
    utun3: [ipv4('203.0.113.9')],
    eth0: [ipv4('169.254.7.7')],
    wlan0: [{ family: 'IPv6', address: '2001:db8::1', internal: false }, ipv4('192.0.2.20')],
  };
  expect(networkAddress(interfaces)).toBe('192.0.2.20');
  expect(networkAddress({ lo: interfaces.lo })).toBeUndefined();
});
