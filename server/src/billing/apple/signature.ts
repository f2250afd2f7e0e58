import 'reflect-metadata';
import { createHash } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

// That root also vouches for certificates that any developer can get. These two mark the App Store's own.
export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z.base64().transform((text) => Buffer.from(text, 'base64'));
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]) });
const datedSchema = z.looseObject({ signedDate: z.int() });

/** The payload of a JWS that the App Store signed. Rejects anything else. */
export async function verifyAppleSignature(jws: string, rootSha256: string): Promise<unknown> {
  const [leafDer, intermediateDer, rootDer] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  if (createHash('sha256').update(rootDer).digest('hex') !== rootSha256) throw new Error('The root is not Apple’s.');

  const leaf = new X509Certificate(leafDer);
  const intermediate = new X509Certificate(intermediateDer);
  const root = new X509Certificate(rootDer);
  if (!intermediate.getExtension(BasicConstraintsExtension)?.ca) throw new Error('The intermediate is not a CA.');
  if (!intermediate.getExtension(INTERMEDIATE_OID) || !leaf.getExtension(RECEIPT_SIGNER_OID)) {
    throw new Error('The certificates are not the App Store’s.');
  }

  // A receipt outlives its signer's certificate, so the chain is checked as of the signing.
  const payload = datedSchema.parse(decodeJwt(jws));
  const date = new Date(payload.signedDate);
  const links = await Promise.all([
    leaf.verify({ publicKey: intermediate, date }),
    intermediate.verify({ publicKey: root, date }),
    root.verify({ date }),
  ]);
  if (links.includes(false)) throw new Error('The certificate chain was not valid at signing.');

  await compactVerify(jws, await importX509(leaf.toString('pem'), 'ES256'), { algorithms: ['ES256'] });
  return payload;
}
