import 'reflect-metadata';
import { X509Certificate, type KeyObject } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { createInvalidPurchaseError } from './store.ts';

/** Apple's root also anchors developer certificates. These extensions mark the App Store's own chain. */
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });
const signedDateSchema = z.object({ signedDate: z.number() });

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new x509.X509Certificate(certificate.toString()).getExtension(oid) !== null;
}

/** Returns the leaf key of the `x5c` chain. The root in the header is ignored in favour of `root`. */
function getTrustedKey(jws: string, root: X509Certificate): KeyObject {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const signedAt = new Date(signedDateSchema.parse(decodeJwt(jws)).signedDate);
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID) &&
    hasExtension(leaf, LEAF_EXTENSION_OID) &&
    [leaf, intermediate, root].every(
      ({ validFromDate, validToDate }) => validFromDate <= signedAt && signedAt <= validToDate,
    );
  if (!isTrusted) throw new Error('x5c does not chain to the root certificate');
  return leaf.publicKey;
}

/** Returns the payload of a JWS that the App Store signed and that matches `schema`, or throws `purchase_invalid`. */
export async function verifyAppStoreJws<Payload>(
  jws: string,
  root: X509Certificate,
  schema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    await compactVerify(jws, getTrustedKey(jws, root), { algorithms: ['ES256'] });
    return schema.parse(decodeJwt(jws));
  } catch {
    throw createInvalidPurchaseError('The JWS was not signed by the App Store for this app');
  }
}
