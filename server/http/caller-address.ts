import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** A proxy may pass on any text as the address, and it has to fit a database index. */
const LONGEST = 64;

/** What the limits count a caller by. An IPv6 subscriber may use any address of a /64, so those are one. */
export function callerAddress(request: Request): string {
  const ip = request.ip?.slice(0, LONGEST) ?? '';
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}
