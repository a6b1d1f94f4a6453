import { type INestApplicationContext, Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { configModule } from '../config/config.js';
import { DatabaseModule } from '../database/database.module.js';
import { PlaceImportModule } from '../places/import/place-import.module.js';
import { PublicationModule } from '../publication/publication.module.js';

@Module({
  imports: [configModule, DatabaseModule.forCommands(), PlaceImportModule, PublicationModule],
})
export class CommandModule {}

/** Starts CommandModule, and closes it when `operation` settles. */
export async function withCommandContext<Result>(
  operation: (context: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const context = await NestFactory.createApplicationContext(CommandModule, {
    abortOnError: false,
    logger: false,
  });
  try {
    return await operation(context);
  } finally {
    await context.close();
  }
}
