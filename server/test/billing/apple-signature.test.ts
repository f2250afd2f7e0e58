import { base64url } from 'jose';
import { beforeAll, describe, expect, test } from 'vitest';
import { verifyAppleSignature } from '../../src/billing/apple/signature';
import { APPLE_ROOT_SHA256 } from '../../src/settings/billing';
import { createAppleSigner } from './support/apple-signer';

const payload = { signedDate: Date.parse('2024-06-01'), productId: 'pro_monthly' };
let apple, stranger;

beforeAll(async () => {
  [apple, stranger] = await Promise.all([createAppleSigner(), createAppleSigner()]);
});

const verify = async (jws, signer = apple) => verifyAppleSignature(await jws, signer.rootSha256);
const withPart = (jws, index, value) =>
  jws
    .split('.')
    .with(index, base64url.encode(JSON.stringify(value)))
    .join('.');

describe('an App Store signature', () => {
  test('gives its payload', async () => {
    expect(await verify(apple.sign(payload))).toEqual(payload);
  });

  test('holds after its certificate has expired, but not if it was made then', async () => {
    const old = await createAppleSigner({ leaf: { notAfter: new Date('2024-07-01') } });
    expect(await verify(old.sign(payload), old)).toEqual(payload);
    await expect(verify(old.sign({ signedDate: Date.parse('2024-07-02') }), old)).rejects.toThrow(/chain/);
  });

  test('is refused under any root but the pinned one', async () => {
    await expect(verifyAppleSignature(await apple.sign(payload), APPLE_ROOT_SHA256)).rejects.toThrow(/root/);
  });

  test('is refused when the pinned root is appended to a chain that it never signed', async () => {
    const [leaf, intermediate] = stranger.x5c;
    await expect(verify(stranger.sign(payload, { x5c: [leaf, intermediate, apple.x5c[2]] }))).rejects.toThrow(/chain/);
    await expect(verify(stranger.sign(payload, { x5c: apple.x5c.with(0, leaf) }))).rejects.toThrow(/chain/);
  });

  test.each([
    ['a signer without its marker', { leaf: { oid: null } }, /not the App Store/],
    ['an intermediate without its marker', { intermediate: { oid: null } }, /not the App Store/],
    ['an intermediate that is no CA', { intermediate: { ca: false } }, /not a CA/],
    ['an expired intermediate', { intermediate: { notAfter: new Date('2021-01-01') } }, /chain/],
  ])('is refused with %s', async (_name, flaws, reason) => {
    const flawed = await createAppleSigner(flaws);
    await expect(verify(flawed.sign(payload), flawed)).rejects.toThrow(reason);
  });

  test('is refused when the payload was changed, or another key signed it', async () => {
    const changed = withPart(await apple.sign(payload), 1, { ...payload, productId: 'pro_yearly' });
    await expect(verify(changed)).rejects.toThrow(/signature verification failed/);
    await expect(verify(stranger.sign(payload, { x5c: apple.x5c }))).rejects.toThrow(/signature verification failed/);
  });

  test.each(['none', 'HS256', 'ES384'])('is refused with the algorithm %s', async (alg) => {
    await expect(verify(withPart(await apple.sign(payload), 0, { alg, x5c: apple.x5c }))).rejects.toThrow(/"alg"/);
  });

  test('is refused with other than three certificates, or with no date', async () => {
    await expect(verify(apple.sign(payload, { x5c: apple.x5c.slice(1) }))).rejects.toThrow(/x5c/);
    await expect(verify(apple.sign(payload, { x5c: [...apple.x5c, apple.x5c[2]] }))).rejects.toThrow(/x5c/);
    await expect(verify(apple.sign({}))).rejects.toThrow(/signedDate/);
  });
});
