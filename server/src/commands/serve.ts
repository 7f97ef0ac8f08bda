import { buildApp } from '../app';
import { connectToPostgres } from '../db/postgres';
import { smsGateway } from '../gateways/sms';
import { readProductionSettings, StartUpError } from '../settings';
import { listen } from './listen';

export async function serve(): Promise<void> {
  const settings = readProductionSettings(process.env);
  const connection = connectToPostgres(settings.databaseUrl, settings.databasePoolSize);
  await connection.executeSql('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartUpError(`DATABASE_URL: cannot reach the database (${error.message || error.code}).`);
  });

  const app = await buildApp({ settings, connection, sendCode: smsGateway(settings.smsGatewayUrl) });
  if (!settings.pushGatewayUrl) app.api.log.warn('Pushes are off, because PUSH_GATEWAY_URL is not set');
  await listen(app);
}
