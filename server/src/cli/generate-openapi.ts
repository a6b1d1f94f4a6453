import { writeFileSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../app.module.js';
import { runCommand } from './run-command.js';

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
  writeFileSync(outputUrl, `${JSON.stringify(document, null, 2)}\n`);
});
