import { writeFileSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../app.module.js';
import { runCommand } from './run-command.js';

/** A response may gain fields, and the safe integer range is no rule of this API. */
function omitImplicitLimits(key: string, value: unknown): unknown {
  const isClosedObject = key === 'additionalProperties' && value === false;
  const isSafeIntegerBound =
    typeof value === 'number' && Math.abs(value) === Number.MAX_SAFE_INTEGER;
  return isClosedObject || isSafeIntegerBound ? undefined : value;
}

await runCommand(async () => {
  // Preview mode instantiates no provider, so it needs no database.
  const app = await NestFactory.create(AppModule, new FastifyAdapter(), {
    preview: true,
    logger: ['error'],
  });
  const header = new DocumentBuilder().setTitle('Earshot API').setVersion('1').build();
  const document = SwaggerModule.createDocument(app, header, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  const outputUrl = new URL('../../openapi.json', import.meta.url);
  writeFileSync(outputUrl, `${JSON.stringify(document, omitImplicitLimits, 2)}\n`);
});
