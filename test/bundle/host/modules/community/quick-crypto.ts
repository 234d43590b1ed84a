import crypto from 'node:crypto';
import { promisify } from 'node:util';
import type { NativeHost } from '../../native-host';

interface CipherArgs {
  isCipher: boolean;
  cipherType: crypto.CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
}

/** Copies `bytes`, because a small `Buffer` is a view of a shared pool. */
const toArrayBuffer = (bytes: Uint8Array): ArrayBuffer => new Uint8Array(bytes).buffer;

function createCipherFunctions({ isCipher, cipherType, cipherKey, iv }: CipherArgs): Record<string, unknown> {
  const createStream = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
  const stream = createStream(cipherType, Buffer.from(cipherKey), Buffer.from(iv));
  return {
    update: (data: ArrayBuffer) => toArrayBuffer(stream.update(Buffer.from(data))),
    final: () => toArrayBuffer(stream.final()),
    getAuthTag: () => toArrayBuffer((stream as crypto.CipherGCM).getAuthTag()),
    setAuthTag(authTag: ArrayBuffer) {
      (stream as crypto.DecipherGCM).setAuthTag(Buffer.from(authTag));
      return true;
    },
  };
}

async function pbkdf2(
  password: ArrayBuffer,
  salt: ArrayBuffer,
  ...options: [iterationCount: number, keyLength: number, digest: string]
): Promise<ArrayBuffer> {
  return toArrayBuffer(await promisify(crypto.pbkdf2)(Buffer.from(password), Buffer.from(salt), ...options));
}

function createCertificateFunctions(): Record<string, unknown> {
  let certificate: crypto.X509Certificate;
  return {
    init(derBytes: ArrayBuffer) {
      certificate = new crypto.X509Certificate(Buffer.from(derBytes));
    },
    subject: () => certificate.subject,
    validToDate: () => certificate.validToDate.getTime(),
  };
}

/** Defines Nitro, with the hybrid objects that react-native-quick-crypto declares in its `src/specs`. */
export function installQuickCrypto(host: NativeHost): void {
  const membersByObjectName: Record<string, Record<string, unknown>> = {
    Cipher: { getCipherInfo: (name: string) => crypto.getCipherInfo(name) },
    CipherFactory: { createCipher: (args: CipherArgs) => host.createObject('Cipher', createCipherFunctions(args)) },
    Pbkdf2: { pbkdf2 },
    Random: { randomFillSync: crypto.randomFillSync },
    Utils: { stringToBuffer: (text: string, encoding: BufferEncoding) => toArrayBuffer(Buffer.from(text, encoding)) },
    X509CertificateHandle: createCertificateFunctions(),
  };
  const NitroModulesProxy = host.createObject('NitroModulesProxy', {
    createHybridObject: (name: string) => host.createObject(name, membersByObjectName[name] ?? {}),
    // Nitro asks these about each object that a worklet captures.
    box: (hybridObject: object) => ({ unbox: () => hybridObject }),
    isHybridObject: () => false,
  });
  host.defineTurboModule('NitroModules', { install: () => host.defineGlobals({ NitroModulesProxy }) });
}
