import { loadConfig } from '../../server/src/config';

const env = {
  DATABASE_URL: 'postgres://benchtag:secret@db.example.com/benchtag',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Benchtag <benchtag@example.com>',
  MEDIA_DIR: 'media',
};

test('by default the server listens on loopback, trusts no proxy and stores 20 GB an account on disk', () => {
  expect(loadConfig(env)).toMatchObject({
    host: '127.0.0.1',
    trustedProxyCount: 0,
    photoQuotaBytes: 20 * 1024 ** 3,
    s3: undefined,
  });
});

test('names every missing setting', () => {
  expect(() => loadConfig({})).toThrow(
    'DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set; MEDIA_DIR is not set',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@db.example.com', 'must be a postgres:// URL'],
  ['SMTP_URL', 'mail.example.com', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Benchtag', 'must be an e-mail address'],
  ['HOST', 'http://localhost', 'must be a host name or an IP address'],
  ['PORT', 'eighty', 'must be an integer from 0 to 65535'],
  ['PORT', '65536', 'must be an integer from 0 to 65535'],
  ['TRUSTED_PROXY_COUNT', 'true', 'must be an integer from 0 to 10'],
  ['PHOTO_QUOTA_GB', '0', 'must be a positive number'],
])('refuses %s=%s without quoting the value', (name, value, reason) => {
  expect(() => loadConfig({ ...env, [name]: value })).toThrow(new Error(`${name} ${reason}`));
});

test('treats an empty value as unset', () => {
  expect(loadConfig({ ...env, PORT: '', S3_BUCKET: '' })).toEqual(loadConfig(env));
});

test('one S3 setting makes the endpoint and the credentials required', () => {
  expect(() => loadConfig({ ...env, S3_BUCKET: 'photos' })).toThrow(
    'S3_ENDPOINT is not set; S3_ACCESS_KEY_ID is not set; S3_SECRET_ACCESS_KEY is not set',
  );
});
