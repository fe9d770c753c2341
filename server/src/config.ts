import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

/** A failure that the operator can correct. Entry points print its message as one line, with no stack. */
export class OperatorError extends Error {}

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a PostgreSQL address, such as postgres://user:password@localhost:5432/platepin',
});
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

export const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('must be a sender address').includes('@', 'must be a sender address'),
  SIGNING_SECRET: z.string('must have at least 32 characters').min(32),
  MEDIA_DIRECTORY: z.string('must be a directory path').transform((path) => resolve(path)),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
    .pipe(
      z.array(
        z
          .string()
          .regex(
            /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
            'must be comma-separated SHA-256 fingerprints, such as 14:6D:…',
          ),
      ),
    )
    .optional(),
  LLM_BASE_URL: httpUrlSchema.optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
});

type Environment = z.output<typeof environmentSchema>;

/** The variables that request handlers and jobs read. */
export type Config = Pick<
  Environment,
  | 'PUBLIC_URL'
  | 'SIGNING_SECRET'
  | 'MEDIA_DIRECTORY'
  | 'TRUST_PROXY'
  | 'SUPPORT_EMAIL'
  | 'APPLE_TEAM_ID'
  | 'ANDROID_CERTIFICATE_FINGERPRINTS'
>;

/** Validates `variables` against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodObject>(schema: Schema, variables: NodeJS.ProcessEnv) {
  const values = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const descriptions = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `${name} ${message}` : `${name} is not set: it ${message}`;
  });
  throw new OperatorError(descriptions.join('; '));
}

/** Validates the process environment, completed from `server/.env` when that file exists. */
export function readEnvironment<Schema extends z.ZodObject>(schema: Schema) {
  const fileUrl = new URL('../.env', import.meta.url);
  if (existsSync(fileUrl)) process.loadEnvFile(fileUrl);
  return parseEnvironment(schema, process.env);
}

export function readDatabaseUrl(): string {
  return readEnvironment(environmentSchema.pick({ DATABASE_URL: true })).DATABASE_URL;
}

/** Undefined when no language model is configured. */
export function getModelConfig(environment: Pick<Environment, 'LLM_BASE_URL' | 'LLM_MODEL' | 'LLM_API_KEY'>) {
  const { LLM_BASE_URL, LLM_MODEL, LLM_API_KEY } = environment;
  return LLM_BASE_URL ? { baseUrl: LLM_BASE_URL, model: LLM_MODEL, apiKey: LLM_API_KEY } : undefined;
}
