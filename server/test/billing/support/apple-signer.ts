import 'reflect-metadata';
import { createHash, randomUUID, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

export const BUNDLE_ID = 'com.example.detention';
export const APP_ID = 1234567890;

const CURVE = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

async function issue(name, issuer, { ca, oid, notAfter = new Date('2090-01-01') }) {
  const keys = await webcrypto.subtle.generateKey(CURVE, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: CURVE,
    extensions: [new BasicConstraintsExtension(ca), ...(oid ? [new Extension(oid, false, DER_NULL)] : [])],
  });
  return { keys, certificate, der: Buffer.from(certificate.rawData) };
}

/** A root, an intermediate and a signer shaped like the App Store's. `flaws` spoil one of the last two. */
export async function createAppleSigner(flaws = {}) {
  const root = await issue('Test Root', null, { ca: true });
  const intermediate = await issue('Test Intermediate', root, {
    ca: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const leaf = await issue('Test Signer', intermediate, { ca: false, oid: '1.2.840.113635.100.6.11.1', ...flaws.leaf });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  const sign = (payload, header = {}) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c, ...header })
      .sign(leaf.keys.privateKey);

  const transaction = (fields) =>
    sign({
      bundleId: BUNDLE_ID,
      productId: 'pro_monthly',
      type: 'Auto-Renewable Subscription',
      environment: 'Production',
      transactionId: fields.originalTransactionId,
      signedDate: fields.purchaseDate,
      ...fields,
    });

  const notification = async (notificationType, signedDate, fields, renewal = {}, data = {}) =>
    sign({
      notificationType,
      notificationUUID: randomUUID(),
      version: '2.0',
      signedDate,
      data: {
        bundleId: BUNDLE_ID,
        appAppleId: APP_ID,
        environment: 'Production',
        signedTransactionInfo: await transaction({ ...fields, signedDate }),
        signedRenewalInfo: await sign({
          originalTransactionId: fields.originalTransactionId,
          environment: 'Production',
          autoRenewStatus: 1,
          signedDate,
          ...renewal,
        }),
        ...data,
      },
    });

  return { rootSha256: createHash('sha256').update(root.der).digest('hex'), x5c, sign, transaction, notification };
}
