import { isIP } from 'node:net';
import type { About } from '@hiring/domain/schemas/about';
import * as z from 'zod/mini';

/** A mistake in how the server was started. Its message is all that the operator needs to see. */
export class StartUpError extends Error {}

const rule = (error: string): { error: string } => ({ error });

function whole(fallback: number, min: number, max: number): z.ZodMiniType<number> {
  const range = rule(`must be a whole number from ${min} to ${max}`);
  const number = z.int(range).check(z.minimum(min, range), z.maximum(max, range));
  return z._default(z.pipe(z.coerce.number(range), number), fallback);
}

const required = z.string(rule('is required'));
const secret = required.check(
  z.refine(
    (text) => text.length >= 32 && new Set(text).size >= 8,
    rule('must be 32 or more random characters; try `openssl rand -hex 32`'),
  ),
);
const isWebAddress = (text: string): boolean => /^https?:\/\//.test(text) && URL.canParse(text);
const webAddress = required.check(z.refine(isWebAddress, rule('must be an http or https address')));

function isProxy(entry: string): boolean {
  const [, address = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  const width = { 4: 32, 6: 128 }[isIP(address)];
  return /^(loopback|linklocal|uniquelocal)$/.test(entry) || (!!width && Number(bits ?? 1) <= width);
}
const proxiesIn = (list: string): string[] => (list === 'none' ? [] : list.trim().split(/\s*,\s*/));

const common = z.object({
  PORT: whole(8080, 0, 65_535),
  HOST: z._default(z.string(), '127.0.0.1'),
  LOG_LEVEL: z.optional(
    z.enum(['debug', 'info', 'warn', 'error', 'silent'], rule('must be debug, info, warn, error or silent')),
  ),
  PUSH_GATEWAY_URL: z.optional(webAddress),
  PUSH_GAP_SECONDS: whole(30, 0, 3600),
  IOS_BUNDLE_ID: z._default(z.string(), 'app.parttimehiring.employer'),
  RATE_LIMIT_PER_MINUTE: whole(600, 1, 1e9),
  CODES_PER_NUMBER_AND_ADDRESS_PER_DAY: whole(10, 1, 1e9),
  CODES_PER_NUMBER_PER_DAY: whole(30, 1, 1e9),
  CODES_PER_ADDRESS_PER_HOUR: whole(300, 1, 1e9),
  AUTH_SECRET: secret,
  COMPANION_API_KEY: secret,
});

const production = z
  .extend(common, {
    DATABASE_URL: required.check(z.regex(/^postgres(ql)?:\/\//, rule('must start with postgres://'))),
    DATABASE_POOL_SIZE: whole(10, 2, 500),
    SMS_GATEWAY_URL: webAddress.check(
      z.refine(
        (url) => url.includes('{to}') && /\{(text|code)\}/.test(url),
        rule('must contain {to}, and {text} or {code}'),
      ),
    ),
    TRUST_PROXY: required.check(
      z.refine(
        (list) => proxiesIn(list).every(isProxy),
        rule('must be `none`, or the addresses or ranges of your proxies with commas between them'),
      ),
    ),
  })
  .check(
    z.refine((env) => env.AUTH_SECRET !== env.COMPANION_API_KEY, {
      path: ['COMPANION_API_KEY'],
      error: 'must differ from AUTH_SECRET',
    }),
  );

type Environment = Record<string, string | undefined>;

function read<T>(schema: z.ZodMiniType<T>, env: Environment): T {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  throw new StartUpError(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'),
  );
}

export interface Settings {
  mode: About['mode'];
  port: number;
  host: string;
  logLevel: string;
  authSecret: string;
  companionApiKey: string;
  trustedProxies: string[];
  requestsPerMinute: number;
  codeLimits: { numberAndAddress: number; number: number; address: number };
  pushGatewayUrl: string | undefined;
  /** The least time between two pushes of one kind for one job. */
  pushGapSeconds: number;
  iosBundleId: string;
}

export interface ProductionSettings extends Settings {
  databaseUrl: string;
  databasePoolSize: number;
  smsGatewayUrl: string;
}

/** The settings that every mode has. */
export function readSettings(mode: Settings['mode'], environment: Environment): Settings {
  const env = read(common, environment);
  return {
    mode,
    port: env.PORT,
    host: env.HOST,
    logLevel: env.LOG_LEVEL ?? (mode === 'production' ? 'info' : 'warn'),
    authSecret: env.AUTH_SECRET,
    companionApiKey: env.COMPANION_API_KEY,
    trustedProxies: [],
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    codeLimits: {
      numberAndAddress: env.CODES_PER_NUMBER_AND_ADDRESS_PER_DAY,
      number: env.CODES_PER_NUMBER_PER_DAY,
      address: env.CODES_PER_ADDRESS_PER_HOUR,
    },
    pushGatewayUrl: env.PUSH_GATEWAY_URL,
    pushGapSeconds: env.PUSH_GAP_SECONDS,
    iosBundleId: env.IOS_BUNDLE_ID,
  };
}

export function readProductionSettings(environment: Environment): ProductionSettings {
  const env = read(production, environment);
  return {
    ...readSettings('production', environment),
    trustedProxies: proxiesIn(env.TRUST_PROXY),
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    smsGatewayUrl: env.SMS_GATEWAY_URL,
  };
}
