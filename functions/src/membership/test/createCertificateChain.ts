import { generateKeyPairSync } from 'node:crypto'
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { CompactSign } from 'jose'

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const ASN1_NULL = new Uint8Array([5, 0])

async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; keys: CryptoKeyPair },
) {
  const keys = await crypto.subtle.generateKey(KEY_ALGORITHM, false, ['sign', 'verify'])
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date('2026-01-01'),
      notAfter: new Date('2028-01-01'),
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: KEY_ALGORITHM,
      extensions,
    },
    crypto,
  )
  return { subject, keys, der: Buffer.from(certificate.rawData) }
}

/** A root, an intermediate and a leaf with the extensions of the App Store's chain. */
export async function createCertificateChain({ leafOid = '1.2.840.113635.100.6.11.1' } = {}) {
  const authority = new BasicConstraintsExtension(true)
  const intermediateMarker = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL)
  const root = await createCertificate('CN=Root', [authority])
  const intermediate = await createCertificate('CN=CA', [authority, intermediateMarker], root)
  const leafMarker = new Extension(leafOid, false, ASN1_NULL)
  const leaf = await createCertificate('CN=Leaf', [leafMarker], intermediate)
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'))

  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      new CompactSign(new TextEncoder().encode(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  }
}

/** Returns a private key in the format of Apple's `.p8` files, and its public key. */
export function createSigningKey() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  return { privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(), publicKey }
}
