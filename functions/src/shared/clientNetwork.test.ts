import { getClientNetwork } from './clientNetwork';

it.each([
  ['203.0.113.9', '203.0.113.9'],
  ['192.0.2.1, 203.0.113.9', '203.0.113.9'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8:1:2::7', '2001:db8:1:2'],
  ['2001:db8:1::7', '2001:db8:1:0'],
])('reads X-Forwarded-For "%s" as the network %s', (header, expectedNetwork) => {
  expect(getClientNetwork({ 'x-forwarded-for': header })).toBe(expectedNetwork);
});
