import { isDestination, routeOfLink, serverOrigin } from '../links';

test.each([
  ['https://team.example/app/candidates/1?tab=tasks', '/candidates/1?tab=tasks'],
  ['https://team.example/app', '/'],
  ['https://team.example/app//other.example', '/other.example'],
  ['hiredeck://candidates/1', '/candidates/1'],
  ['hiredeck:///candidates/1', '/candidates/1'],
  ['exp://192.168.1.4:8081/--/outbox', '/outbox'],
  ['exp://192.168.1.4:8081', '/'],
])('%s opens %s', (link, route) => expect(routeOfLink(link)).toBe(route));

test('only routes behind the guard are returned to', () => {
  const all = ['/', '/sign-in', '/welcome', '/connect?server=x', '/outbox', '/connections'];
  expect(all.filter(isDestination)).toEqual(['/outbox', '/connections']);
});

test.each([
  [' Hire.Example.com/app/ ', 'https://hire.example.com'],
  ['http://192.168.1.4:4000', 'http://192.168.1.4:4000'],
  ['https://team.example@other.example', undefined],
  ['file:///etc', undefined],
  ['', undefined],
])('the address "%s" means %s', (address, origin) => expect(serverOrigin(address)).toBe(origin));
