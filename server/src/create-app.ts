import accepts from '@fastify/accepts';
import rateLimit from '@fastify/rate-limit';
import { type DynamicModule, StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import type { Config } from './config/config.js';
import { createRateLimitOptions } from './http/rate-limit-options.js';
import { RedactingExceptionFilter } from './http/redacting-exception.filter.js';

const BODY_LIMIT_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 10_000;

export async function createApp(
  config: Config,
  rootModule: DynamicModule = AppModule.forRoot(config),
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
  });
  const app = await NestFactory.create<NestFastifyApplication>(rootModule, adapter, {
    abortOnError: false,
  });
  await app.register(accepts);
  await app.register(rateLimit, createRateLimitOptions(config.NEARBY_REQUESTS_PER_MINUTE));
  return app
    .useGlobalPipes(new StandardSchemaValidationPipe())
    .useGlobalFilters(new RedactingExceptionFilter());
}
