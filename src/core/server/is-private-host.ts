import ipaddr from 'ipaddr.js';

/** Tailscale assigns addresses from the carrier-grade NAT range. */
const PRIVATE_ADDRESS_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** iOS needs an exception for each of these in plugins/with-network-security.ts. */
export const PRIVATE_DOMAINS = ['localhost', 'local', 'lan', 'internal', 'home.arpa', 'ts.net'];

/** Returns whether `hostname`, as `URL` returns it, is on this device, a local network or Tailscale. */
export function isPrivateHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(host)) {
    return PRIVATE_ADDRESS_RANGES.includes(ipaddr.process(host).range());
  }
  return !host.includes('.') || PRIVATE_DOMAINS.some((domain) => host.endsWith(`.${domain}`));
}
