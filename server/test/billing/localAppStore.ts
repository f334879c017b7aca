import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { generateKeyPair, SignJWT } from 'jose';
import { createAppStoreClient } from '../../src/billing/appStoreClient.js';
import { PRODUCT_IDS } from '../../src/billing/storeClient.js';
import { generateSigningKey } from '../support/keys.js';
import { startLocalServer } from '../support/localServer.js';

const BUNDLE_ID = 'com.pitchwire.app';
const APP_ID = 1234;
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

export const APPLE_EXPIRY = new Date('2040-02-01T00:00:00Z');

async function issueCertificate(subject: string, extensions: Extension[], issuer?) {
  const keys = await generateKeyPair('ES256', { extractable: true });
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions,
  });
  return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

/** A three-certificate chain with the extensions that Apple's library requires. */
export async function createSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Root', [authority]);
  const intermediateMarker = new Extension(APPLE_INTERMEDIATE_OID, false, ASN1_NULL);
  const intermediate = await issueCertificate('CN=Intermediate', [authority, intermediateMarker], root);
  const leaf = await issueCertificate(
    'CN=Leaf',
    [new Extension(APPLE_LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    sign: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}

export function buildTransaction(fields = {}) {
  return {
    originalTransactionId: '1000',
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: PRODUCT_IDS.striker,
    expiresDate: APPLE_EXPIRY.getTime(),
    ...fields,
  };
}

/** The real App Store client, pointed at a local App Store Server API. */
export async function startLocalAppStore({ timeoutMs = 5000 } = {}) {
  const signer = await createSigner();
  const lastTransactions = new Map<string, object>();
  const { origin, fault } = await startLocalServer(server => {
    server.get('/:environment/inApps/v1/subscriptions/:id', (request, reply) => {
      const item = lastTransactions.get(`${request.params.environment}/${request.params.id}`);
      return item ? { data: [{ lastTransactions: [item] }] } : reply.code(404).send({ errorCode: 4040010 });
    });
  });

  const client = createAppStoreClient({
    bundleId: BUNDLE_ID,
    appId: APP_ID,
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: generateSigningKey().privateKeyPem,
    rootCertificates: [signer.rootCertificate],
    checksRevocation: false,
    origins: { Production: `${origin}/Production`, Sandbox: `${origin}/Sandbox` },
    timeoutMs,
  });

  /** Sets a subscription's state in the store and returns its signed transaction. */
  async function setSubscription({ status = 1, renewal = {}, ...fields } = {}) {
    const transaction = buildTransaction(fields);
    const { environment, originalTransactionId } = transaction;
    const signedTransactionInfo = await signer.sign(transaction);
    const signedRenewalInfo = await signer.sign({ environment, autoRenewStatus: 1, ...renewal });
    const item = { originalTransactionId, status, signedTransactionInfo, signedRenewalInfo };
    lastTransactions.set(`${environment}/${originalTransactionId}`, item);
    return signedTransactionInfo;
  }

  async function signNotification(notificationType: string, data = {}) {
    const appData = { bundleId: BUNDLE_ID, appAppleId: APP_ID, environment: 'Production' };
    return { signedPayload: await signer.sign({ notificationType, data: { ...appData, ...data } }) };
  }

  return { client, fault, sign: signer.sign, setSubscription, signNotification };
}
