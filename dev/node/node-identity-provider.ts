import type { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Socket } from 'node:net';
import { createSecureContext, TLSSocket, type SecureContext } from 'node:tls';
import type { ClientIdentity, ClientIdentityProvider } from '../../src/core/server/client-certificate';

/** `pickedPath` is the file that the user picks. While it is null, they cancel. */
export function createNodeIdentityProvider(): ClientIdentityProvider & { pickedPath: string | null } {
  return {
    pickedPath: null,
    async pickIdentity() {
      return this.pickedPath === null
        ? null
        : { pkcs12Base64: await readFile(this.pickedPath, 'base64'), password: '' };
    },
    readCertificate: async (identity) => readPkcs12Certificate(identity),
  };
}

export function createIdentityContext(identity: ClientIdentity): SecureContext {
  if (!('pkcs12Base64' in identity)) {
    throw new Error('Node has no KeyChain, so identity must be a PKCS#12 file');
  }
  return createSecureContext({ pfx: Buffer.from(identity.pkcs12Base64, 'base64'), passphrase: identity.password });
}

/** Returns null when the password of `identity` is wrong. */
export function readPkcs12Certificate(identity: ClientIdentity): X509Certificate | null {
  try {
    // Node exposes the certificate of a PKCS#12 file only through a socket. This one is never connected.
    const socket = new TLSSocket(new Socket(), { secureContext: createIdentityContext(identity) });
    const certificate = socket.getX509Certificate() as X509Certificate;
    socket.destroy();
    return certificate;
  } catch (error) {
    if (String(error).includes('mac verify failure')) {
      return null;
    }
    throw error;
  }
}
