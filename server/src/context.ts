import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database';
import type { SendCode } from './gateways/sms';
import type { Settings } from './settings';

/** What routes and background tasks work with. */
export interface Context {
  db: Database;
  settings: Settings;
  log: FastifyBaseLogger;
  sendCode: SendCode;
}
