import accepts from '@fastify/accepts';
import rateLimit from '@fastify/rate-limit';
import { ConsoleLogger, StandardSchemaValidationPipe, type Type } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { type Config, loadConfig } from './config/config.js';
import { createRateLimitOptions } from './http/rate-limit-options.js';
import { RedactingExceptionFilter } from './http/redacting-exception.filter.js';

const BODY_LIMIT_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 10_000;

export function createAdapter(): FastifyAdapter {
  return new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: loadConfig().TRUSTED_PROXIES ?? false,
  });
}

export async function configureApp(app: NestFastifyApplication): Promise<NestFastifyApplication> {
  const config = app.get<ConfigService<Config, true>>(ConfigService);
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
  });
  app.useLogger(new ConsoleLogger({ logLevels: ['fatal', 'error', 'warn'] }));
  return configureApp(app);
}
