import { resolve } from 'node:path';
import { z } from 'zod';
import { BUILT_WEB_DIR } from '../paths';

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber => {
  const hint = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);
};

const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' })
  .overwrite((url) => url.replace(/\/+$/, ''));

const addressRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);

export const isLoopbackHost = (host: string): boolean => /^(localhost|127\.[\d.]+|::1)$/.test(host);

export const serverSettings = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(8080),
    PUBLIC_URL: httpUrl.optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((range) => range.trim()))
      .refine(
        (ranges) => ranges.every((range) => addressRange.safeParse(range).success),
        'must list the addresses of your proxies, like "loopback" or "10.0.0.0/8,192.168.1.5"',
      )
      .optional(),
    DATA_DIR: z
      .string()
      .default('data')
      .transform((path) => resolve(path)),
    WEB_DIR: z
      .string()
      .default(BUILT_WEB_DIR)
      .transform((path) => resolve(path)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
    AUTH_SECRET: z.string().min(32, 'must be at least 32 random characters').optional(),
    AUTH_RATE_LIMIT: wholeNumber(1, 1e9).default(300),
    ACCOUNT_RATE_LIMIT: wholeNumber(1, 1e9).default(6_000),
    UPLOAD_MB_PER_DAY: wholeNumber(10, 1e6).default(500),
    MIN_FREE_MB: wholeNumber(0, 1e6).default(500),
    MIN_APP_VERSION: z
      .string()
      .regex(/^\d+\.\d+\.\d+$/, 'must be a version like 0.2.0')
      .optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    S3_URL: httpUrl.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
  })
  .superRefine((settings, check) => {
    const need = (name: keyof typeof settings, message: string): void => {
      if (!settings[name]) check.addIssue({ code: 'custom', path: [name], message });
    };
    if (settings.DATABASE_URL) need('AUTH_SECRET', 'is needed with DATABASE_URL; make one with "openssl rand -hex 32"');
    if (!isLoopbackHost(settings.HOST) || settings.TRUST_PROXY) {
      need('PUBLIC_URL', 'is needed with HOST or TRUST_PROXY, because the links in invoices start with it');
    }
    if (settings.S3_URL) {
      need('S3_ACCESS_KEY_ID', 'is needed with S3_URL');
      need('S3_SECRET_ACCESS_KEY', 'is needed with S3_URL');
    }
    if (settings.S3_ACCESS_KEY_ID) need('S3_URL', "is needed with S3_ACCESS_KEY_ID; give the bucket's address");
  });
