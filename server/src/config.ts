import path from 'node:path';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const GIGABYTE = 1024 ** 3;

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer from 1 to 100').int().min(1).max(100).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z
    .string()
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/, 'must be an e-mail address'),
  MEDIA_DIR: z.string(),
  HOST: z.union([z.ipv6(), z.hostname()], 'must be a host name or an IP address').default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be an integer from 0 to 10').int().min(0).max(10).default(0),
  PHOTO_QUOTA_GB: z.coerce.number('must be a positive number').positive().default(20),
});

const s3SettingsSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export interface S3Config {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  mediaDirectory: string;
  host: string;
  port: number;
  trustedProxyCount: number;
  photoQuotaBytes: number;
  /** Absent when photos are stored in `mediaDirectory`. */
  s3?: S3Config;
}

type Environment = Record<string, string | undefined>;

/** Throws an error that names each wrong or missing setting. It quotes no value, since some are secrets. */
export function loadConfig(env: Environment): Config {
  const values = pickBy(env, Boolean);
  const settings = parseSettings(settingsSchema, values);
  const hasS3Setting = Object.keys(s3SettingsSchema.shape).some((name) => name in values);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    mediaDirectory: path.resolve(settings.MEDIA_DIR),
    host: settings.HOST,
    port: settings.PORT,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    photoQuotaBytes: Math.round(settings.PHOTO_QUOTA_GB * GIGABYTE),
    s3: hasS3Setting ? loadS3Config(values) : undefined,
  };
}

function loadS3Config(values: Environment): S3Config {
  const settings = parseSettings(s3SettingsSchema, values);
  return {
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  };
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, values: Environment): Settings {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} ${name in values ? issue.message : 'is not set'}`;
  });
  throw new Error(messages.join('; '));
}
