import { Logger } from '@nestjs/common';
import type { onRequestHookHandler } from 'fastify';

const ADDRESS_WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([\d.]+):\d+)$/;

function removePorts(forwardedFor: string): string {
  return forwardedFor
    .split(',')
    .map(address => address.trim().replace(ADDRESS_WITH_PORT, '$1$2'))
    .join(',');
}

/** Removes the ports that some proxies add to X-Forwarded-For, and warns once if it is ignored. */
export function createForwardedForHook(): onRequestHookHandler {
  let hasWarned = false;
  return (request, _reply, done) => {
    const { headers } = request.raw;
    if (typeof headers['x-forwarded-for'] !== 'string') return done();
    headers['x-forwarded-for'] = removePorts(headers['x-forwarded-for']);
    if (!hasWarned && (request.ips ?? []).length <= 1) {
      hasWarned = true;
      new Logger('HTTP').warn(
        'X-Forwarded-For came from an address that is not in TRUSTED_PROXIES. If that is your ' +
          'proxy, add it: until then all of its clients share one rate limit.',
      );
    }
    done();
  };
}
