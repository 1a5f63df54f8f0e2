import { generateKeyPairSync, randomUUID, sign, X509Certificate } from 'node:crypto';

import { KJUR } from 'jsrsasign';

import { createAppStore } from '@functions/purchases/createAppStore';

const APP = { bundleId: 'app.sihadda', appAppleId: 1234, environment: 'Production' };
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
// The verifier requires the markers of Apple's intermediate and receipt-signing certificates.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

function createCertificate(name: string, extensions: object[], issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '20200101000000Z',
    notafter: '20990101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

const encodeJson = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Signs as the App Store does, with a generated chain of three certificates. */
export function createAppStoreSigner() {
  const root = createCertificate('Test root', [CA_EXTENSION]);
  const intermediate = createCertificate(
    'Test intermediate',
    [CA_EXTENSION, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = createCertificate('Test leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload: object): string {
    const content = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson({ signedDate: Date.now(), ...payload })}`;
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
    return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
  }

  return {
    /** The real verifier, trusting this chain. It contacts no OCSP responder. */
    createStore: (environments = ['Production']) =>
      createAppStore({
        ...APP,
        environments,
        rootCertificates: [root.der],
        isRevocationChecked: false,
      }),

    createReceipt(productId: string, fields = {}) {
      const transaction = {
        ...APP,
        transactionId: randomUUID(),
        productId,
        purchaseDate: Date.now(),
      };
      return { store: 'appStore', productId, token: signPayload({ ...transaction, ...fields }) };
    },

    createNotification: (notificationType: string, { token }) => ({
      signedPayload: signPayload({
        notificationType,
        data: { ...APP, signedTransactionInfo: token },
      }),
    }),
  };
}
