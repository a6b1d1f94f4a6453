import { createHmac, randomBytes } from 'node:crypto';
import { normalizeIP, type RateLimitPluginOptions } from '@fastify/rate-limit';
import { HttpException, HttpStatus } from '@nestjs/common';

const MAX_TRACKED_CLIENT_COUNT = 100_000;

/** Applies to the routes that opt in. The counters are keyed by an HMAC, never by the address. */
export function createRateLimitOptions(requestsPerMinute: number): RateLimitPluginOptions {
  const hmacKey = randomBytes(32);
  return {
    global: false,
    max: requestsPerMinute,
    timeWindow: '1 minute',
    cache: MAX_TRACKED_CLIENT_COUNT,
    keyGenerator: ({ ip }) =>
      createHmac('sha256', hmacKey).update(normalizeIP(ip)).digest('base64'),
    errorResponseBuilder: (_request, { after }) =>
      new HttpException(`Too many requests; retry in ${after}.`, HttpStatus.TOO_MANY_REQUESTS),
  };
}
