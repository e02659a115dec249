/** The production entry: checks the settings, migrates, then listens until told to stop. */
import closeWithGrace from 'close-with-grace';

import { readConfig, SettingsError } from './config';
import { smtpMailer } from './platform/mail';
import { createServer } from './server';

try {
  const config = readConfig(process.env);
  const app = await createServer({ config, mailer: smtpMailer(config), clock: () => new Date() });
  closeWithGrace({ delay: 20_000, logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'stopping after an unexpected error');
    await app.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
