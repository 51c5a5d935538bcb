import path from 'node:path';
import { z } from 'zod';

export type ServerConfig = {
  databaseUrl: string;
  jwtSecret: string;
  mediaDirectory: string;
  host: string;
  port: number;
  /** The origin that clients reach. Defaults to the listening address. */
  publicUrl?: string;
  trustedProxyCount: number;
  /** Per client address and process. */
  maxRequestsPerMinute?: number;
};

// Many phones can share one carrier address, and each may send a long queue at once.
export const DEFAULT_MAX_REQUESTS_PER_MINUTE = 30_000;

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });
const requiredTextSchema = z.string({ error: 'is required' }).min(1, 'is required');

const environmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  JWT_SECRET: requiredTextSchema.refine(
    (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -base64 48"`,
  ),
  PUBLIC_URL: httpUrlSchema.overwrite((url) => url.replace(/\/+$/, '')),
  MEDIA_DIRECTORY: requiredTextSchema.overwrite((directory) => path.resolve(directory)),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' }),
  MAIL_FROM: requiredTextSchema.includes('@', 'must contain an email address'),
  ASSISTANT_URL: httpUrlSchema.endsWith('/v1', 'must end in /v1'),
  ASSISTANT_MODEL: requiredTextSchema,
  ASSISTANT_API_KEY: z.string().optional(),
  PUSH_URL: httpUrlSchema.optional(),
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_MAX_REQUESTS_PER_MINUTE),
});

type Environment = z.infer<typeof environmentSchema>;

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names every missing or invalid variable, without its value. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables);
}

/** For commands that need only some of the server's variables. */
export function parseEnvironmentVariable<Name extends keyof Environment>(
  variables: NodeJS.ProcessEnv,
  name: Name,
): Environment[Name] {
  const shape: Record<string, z.ZodType> = { [name]: environmentSchema.shape[name] };
  return parseVariables(z.object(shape), variables)[name] as Environment[Name];
}

function parseVariables<Output>(schema: z.ZodType<Output>, variables: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new ConfigError(`Invalid configuration: ${problems.join('; ')}`);
}

export function createServerConfig(environment: Environment): ServerConfig {
  return {
    databaseUrl: environment.DATABASE_URL,
    jwtSecret: environment.JWT_SECRET,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    host: environment.HOST,
    port: environment.PORT,
    publicUrl: environment.PUBLIC_URL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
  };
}
