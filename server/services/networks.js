import ipaddr from 'ipaddr.js';

/**
 * One IPv6 customer holds a whole /56, so it counts as one address.
 * @param {string} address
 */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 7).join('.');
}

/** @param {string} host A name or an address, bare or in a URL's brackets. */
export function isLoopback(host) {
  const bare = host.toLowerCase().replace(/^\[(.*)]$/, '$1');
  return (
    bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback')
  );
}
