import accepts from '@fastify/accepts';
import rateLimit from '@fastify/rate-limit';
import { ConsoleLogger, StandardSchemaValidationPipe, type Type } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { type Config, loadConfig } from './config/config.js';
import { createForwardedForHook } from './http/create-forwarded-for-hook.js';
import { createRateLimitOptions } from './http/rate-limit-options.js';
import { RedactingExceptionFilter } from './http/redacting-exception.filter.js';

const BODY_LIMIT_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 10_000;
const TIMEOUT_CHECK_INTERVAL_MS = 500;

export function createAdapter(): FastifyAdapter {
  return new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Node applies the larger of the two timeouts to the body, and checks every 30 s by default.
    http: {
      headersTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    // RequestDrainService has waited for the requests in flight by then.
    forceCloseConnections: true,
    trustProxy: loadConfig().TRUSTED_PROXIES ?? false,
  });
}

export async function configureApp(app: NestFastifyApplication): Promise<NestFastifyApplication> {
  const config = app.get<ConfigService<Config, true>>(ConfigService);
  app.getHttpAdapter().getInstance().addHook('onRequest', createForwardedForHook());
  await app.register(accepts);
  await app.register(rateLimit, createRateLimitOptions(config.get('NEARBY_REQUESTS_PER_MINUTE')));
  return app
    .useGlobalPipes(new StandardSchemaValidationPipe())
    .useGlobalFilters(new RedactingExceptionFilter());
}

export async function createApp(rootModule: Type = AppModule): Promise<NestFastifyApplication> {
  // The caller reports a failed start in one line; Nest's logger would add a stack trace.
  const app = await NestFactory.create<NestFastifyApplication>(rootModule, createAdapter(), {
    abortOnError: false,
    logger: false,
    return503OnClosing: true,
  });
  app.useLogger(new ConsoleLogger({ logLevels: ['fatal', 'error', 'warn'] }));
  return configureApp(app);
}
