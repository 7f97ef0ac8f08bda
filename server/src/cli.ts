#!/usr/bin/env node
import { StartUpError } from './settings';

const USAGE = `Usage: part-time-hiring <command>

  demo    The app in a browser, with an embedded database and sample workers
  serve   The production server, on PostgreSQL

Settings come from the environment; docs/operating.md lists them.`;

const [command, ...rest] = process.argv.slice(2);
try {
  // Imported on demand, so that production never loads the demo.
  if (command === 'demo' && rest.length === 0) await (await import('./commands/demo')).demo();
  else if (command === 'serve' && rest.length === 0) await (await import('./commands/serve')).serve();
  else if (command === '--help' || command === '-h') console.log(USAGE);
  else throw new StartUpError(USAGE);
} catch (error) {
  console.error(error instanceof StartUpError ? error.message : error);
  process.exit(1);
}
