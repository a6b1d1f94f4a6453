import { Logger } from '@nestjs/common';
import { runCommand } from './cli/run-command.js';
import { loadConfig } from './config/config.js';
import { createApp } from './create-app.js';
import { assertMigrated, withDatabase } from './database/connect-database.js';

await runCommand(async () => {
  const config = loadConfig();
  // Checked before Nest starts, because Nest reports a failed provider with a stack trace.
  await withDatabase(config.DATABASE_URL, assertMigrated);

  Logger.overrideLogger(['fatal', 'error', 'warn']);
  const app = await createApp(config);
  app.enableShutdownHooks();
  try {
    await app.listen(config.PORT, config.HOST);
  } catch (error) {
    await app.close();
    throw error;
  }
  console.log(`Earshot server listening at ${await app.getUrl()}`);
});
