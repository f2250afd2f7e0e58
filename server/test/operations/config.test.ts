import { expect, it } from 'vitest';
import { readConfig } from '../../src/settings/config';

it('listens on loopback with no secret of its own by default, and takes an empty variable as not set', () => {
  const config = readConfig({ PORT: '', DATABASE_URL: ' ' });
  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
  expect([config.DATABASE_URL, config.AUTH_SECRET]).toEqual([undefined, undefined]);
});

it('drops the trailing slash of PUBLIC_URL', () => {
  expect(readConfig({ PUBLIC_URL: 'https://pay.example/' }).PUBLIC_URL).toBe('https://pay.example');
});

it.each([
  [{ PORT: 'eighty' }, 'PORT: must be a whole number'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: must start with postgres://'],
  [{ DATABASE_URL: 'postgres://db/pay' }, 'AUTH_SECRET: is needed with DATABASE_URL'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET: must be at least 32'],
  [{ PUBLIC_URL: 'pay.example' }, 'PUBLIC_URL: must be an address'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: must list the addresses'],
  [{ TRUST_PROXY: 'loopback' }, 'PUBLIC_URL: is needed'],
  [{ S3_URL: 'https://s3.example/pay' }, 'S3_SECRET_ACCESS_KEY: is needed'],
])('refuses %j, naming the setting', (environment, message) => {
  expect(() => readConfig(environment)).toThrow(message);
});

it("lists every area's faults at once, and repeats no value", () => {
  const read = () => readConfig({ PORT: '-1', SMTP_URL: 'user:hunter2@mail' });
  expect(read).toThrow(/PORT: .*\n.*SMTP_URL: /);
  expect(read).not.toThrow('hunter2');
});
