import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { ConfigModule } from '@nestjs/config';
import { z } from 'zod';

const DEVELOPMENT_DATABASE_URL = 'postgres://localhost:5432/earshot';

/** Defaults to the operating system's user as psql does; pg reads only $USER, which may be unset. */
function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

const databaseUrlSchema = z
  .url({
    protocol: /^postgres(ql)?$/,
    hostname: /./,
    error: 'Expected postgres://USER:PASSWORD@HOST:PORT/DATABASE',
    abort: true,
  })
  .refine(url => new URL(url).pathname.length > 1, 'Expected a database name after the host')
  .transform(addDefaultUser);

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PLACES_DATABASE_URL: databaseUrlSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an address or CIDR')),
    )
    .optional(),
  NEARBY_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  QUERY_TIMEOUT_MS: z.coerce.number().int().positive().default(2000),
  SHUTDOWN_TIMEOUT_MS: z.coerce.number().int().positive().default(25_000),
  CONTENT_DIRECTORY: z.string().refine(existsSync, 'The directory does not exist').optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. Throws an error that names each invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse({
    DATABASE_URL: environment.NODE_ENV === 'production' ? undefined : DEVELOPMENT_DATABASE_URL,
    ...Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid configuration (see .env.example). ${problems.join('; ')}`);
}

export function loadConfig(): Config {
  return parseConfig(process.env);
}

/** Adds `.env` to `process.env` on import. Each application calls `loadConfig` when it starts. */
export const configModule = await ConfigModule.forRoot({
  isGlobal: true,
  skipProcessEnv: true,
  load: [loadConfig],
});
