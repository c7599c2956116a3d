import { expect, it } from 'vitest';
import { isPublicAddress, namesInternalIp } from '../publicAddress';

// These functions only read text: nothing here connects anywhere.
it.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.0.1',
  '100.64.0.1',
  '::1',
  'fd00::1',
  'fe80::1',
  '::ffff:10.0.0.1',
])('counts %s as internal', (ip) => expect(isPublicAddress(ip)).toBe(false));

it.each(['93.184.216.34', '172.32.0.1', '2606:2800:220:1::1'])('counts %s as public', (ip) => {
  expect(isPublicAddress(ip)).toBe(true);
});

it.each([
  ['https://[::1]/', true],
  ['https://2130706433/', true],
  ['https://hooks.example/', false],
])('sees whether %s names an internal IP number', (url, expected) => {
  expect(namesInternalIp(url)).toBe(expected);
});
