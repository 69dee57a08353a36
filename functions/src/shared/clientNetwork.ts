import type { IncomingHttpHeaders } from 'node:http';
import { isIPv6 } from 'node:net';

/** Returns the caller's IPv4 address, or the /64 prefix within which one IPv6 subscriber can roam. */
export function getClientNetwork(headers: IncomingHttpHeaders): string {
  // Google's front end appends the address that it saw. The caller can forge every earlier entry.
  const addresses = String(headers['x-forwarded-for'] ?? 'unknown').split(',');
  const address = addresses[addresses.length - 1].trim();
  if (!isIPv6(address)) return address;

  const leadingGroups = address.split('::')[0].split(':');
  return [0, 1, 2, 3].map((index) => leadingGroups[index] ?? '0').join(':');
}
