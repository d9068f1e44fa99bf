import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator, type X509Certificate } from '@peculiar/x509';
import { generateKeyPair, SignJWT, type CryptoKey } from 'jose';
import { INTERMEDIATE_EXTENSION_OID, LEAF_EXTENSION_OID } from '../../src/providers/stores/appStoreSignature.ts';

const DER_NULL = new Uint8Array([5, 0]);

interface CertifiedKey {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

interface CertificateOptions {
  isAuthority: boolean;
  extensionOids: string[];
  notAfter?: Date;
}

export interface CertificateChain {
  rootPem: string;
  x5c: string[];
  /** Signs `payload` with the leaf key, presenting `x5c` as its chain. */
  signPayload(payload: object, x5c?: string[]): Promise<string>;
}

async function createCertifiedKey(
  subject: string,
  options: CertificateOptions,
  issuer?: CertifiedKey,
): Promise<CertifiedKey> {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    notBefore: new Date('2020-01-01'),
    notAfter: options.notAfter ?? new Date('2099-01-01'),
    extensions: [
      new BasicConstraintsExtension(options.isAuthority),
      ...options.extensionOids.map((oid) => new Extension(oid, false, DER_NULL)),
    ],
  });
  return { certificate, privateKey };
}

/** Generates a root, intermediate and leaf shaped like the App Store's. */
export async function generateCertificateChain(
  overrides: Partial<Record<'intermediate' | 'leaf', Partial<CertificateOptions>>> = {},
): Promise<CertificateChain> {
  const root = await createCertifiedKey('CN=Test Root', { isAuthority: true, extensionOids: [] });
  const intermediateOptions = {
    isAuthority: true,
    extensionOids: [INTERMEDIATE_EXTENSION_OID],
    ...overrides.intermediate,
  };
  const intermediate = await createCertifiedKey('CN=Test Intermediate', intermediateOptions, root);
  const leafOptions = { isAuthority: false, extensionOids: [LEAF_EXTENSION_OID], ...overrides.leaf };
  const leaf = await createCertifiedKey('CN=Test Leaf', leafOptions, intermediate);
  const ownX5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootPem: root.certificate.toString('pem'),
    x5c: ownX5c,
    signPayload: (payload, x5c = ownX5c) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
