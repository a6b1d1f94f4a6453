import { runCommand } from './cli/run-command.js';
import { loadConfig } from './config/config.js';
import { createApp } from './create-app.js';

await runCommand(async () => {
  const { PORT, HOST } = loadConfig();
  const app = await createApp();
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  try {
    await app.listen(PORT, HOST);
  } catch (error) {
    await app.close();
    throw error;
  }
  console.log(`Earshot server listening at ${await app.getUrl()}`);
});
