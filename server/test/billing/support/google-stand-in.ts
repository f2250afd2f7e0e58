import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { SignJWT, jwtVerify } from 'jose';

export const PACKAGE_NAME = 'com.example.detention';
const SERVICE_EMAIL = 'play@example.iam.gserviceaccount.com';
const PUSH_EMAIL = 'push@example.iam.gserviceaccount.com';
const PUSH_AUDIENCE = 'https://api.example.com/billing/google/notifications';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

export const newRsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Google's token, key and Play Developer endpoints on loopback, written from their reference pages. */
export async function startGoogle(clock) {
  const [serviceKeys, pushKeys] = [newRsaKeys(), newRsaKeys()];
  const subscriptions = new Map();
  const accessTokens = new Set();
  /** A status that the call answers with, and a step that runs between a read and its answer. */
  const faults = { read: null, acknowledge: null, token: null, afterRead: null };
  const app = Fastify();
  await app.register(formbody);

  app.post('/token', async ({ body }, reply) => {
    if (faults.token) return reply.code(faults.token).send({ error: 'invalid_grant' });
    const expected = { issuer: SERVICE_EMAIL, audience: `${url}/token`, currentDate: new Date(clock()) };
    const { payload } = await jwtVerify(body.assertion, serviceKeys.publicKey, { ...expected, maxTokenAge: '1h' });
    if (body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer') return reply.code(400).send({});
    if (payload.scope !== 'https://www.googleapis.com/auth/androidpublisher') return reply.code(400).send({});
    const token = randomUUID();
    accessTokens.add(`Bearer ${token}`);
    return { access_token: token, expires_in: 3599, token_type: 'Bearer' };
  });
  app.get('/certs', () => ({ keys: [{ ...pushKeys.publicKey.export({ format: 'jwk' }), kid: 'push', alg: 'RS256' }] }));

  const refusal = ({ headers }, token, fault) =>
    fault ?? (!accessTokens.has(headers.authorization) ? 401 : subscriptions.has(token) ? null : 400);

  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, async (request, reply) => {
    const code = refusal(request, request.params.token, faults.read);
    if (code) return reply.code(code).send({ error: { code } });
    const answer = structuredClone(subscriptions.get(request.params.token));
    const { afterRead } = faults;
    faults.afterRead = null;
    await afterRead?.();
    return answer;
  });
  app.post(`${PURCHASES}/subscriptions/:productId/tokens/:action`, async (request, reply) => {
    const [token, verb] = request.params.action.split(':');
    const code = verb === 'acknowledge' ? refusal(request, token, faults.acknowledge) : 404;
    if (code) return reply.code(code).send({ error: { code } });
    subscriptions.get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return reply.code(204).send();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const folder = mkdtempSync(join(tmpdir(), 'google-key-'));
  const keyFile = join(folder, 'key.json');
  const privateKey = serviceKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(
    keyFile,
    JSON.stringify({ client_email: SERVICE_EMAIL, private_key: privateKey, token_uri: `${url}/token` }),
  );

  return {
    env: {
      GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_SERVICE_ACCOUNT_FILE: keyFile,
      GOOGLE_PUSH_EMAIL: PUSH_EMAIL,
      GOOGLE_PUSH_AUDIENCE: PUSH_AUDIENCE,
      GOOGLE_API_URL: url,
      GOOGLE_CERTS_URL: `${url}/certs`,
    },
    faults,
    accessTokens,
    /** Makes or changes a subscription. What a change leaves out stays as it was, apart from its item. */
    set(token, state, endsMs, { item, accountId, ...fields } = {}) {
      subscriptions.set(token, {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        ...subscriptions.get(token),
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [
          {
            productId: 'pro_monthly',
            ...(endsMs && { expiryTime: new Date(endsMs).toISOString(), latestSuccessfulOrderId: 'GPA.1' }),
            ...item,
          },
        ],
        ...(accountId && { externalAccountIdentifiers: { obfuscatedExternalAccountId: accountId } }),
        ...fields,
      });
    },
    isAcknowledged: (token) => subscriptions.get(token).acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    pushToken: (claims = {}, key = pushKeys.privateKey) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        email: PUSH_EMAIL,
        email_verified: true,
        exp: Math.floor(clock() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'push' })
        .sign(key),
    pushBody: (notification) => ({
      message: {
        data: Buffer.from(JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification })).toString(
          'base64',
        ),
        messageId: randomUUID(),
      },
      subscription: 'projects/example/subscriptions/play',
    }),
    async close() {
      await app.close();
      rmSync(folder, { recursive: true });
    },
  };
}
