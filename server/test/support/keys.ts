import { generateKeyPairSync } from 'node:crypto';

export function generateSigningKey(type: 'ec' | 'rsa' = 'ec') {
  const { publicKey, privateKey } = generateKeyPairSync(type, { namedCurve: 'P-256', modulusLength: 2048 });
  return { publicKey, privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}
