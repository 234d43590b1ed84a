import { fromByteArray } from 'base64-js';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { X509Certificate } from 'react-native-quick-crypto';
import type { ClientIdentity, ClientIdentityProvider } from '../../core/server/client-certificate';
import { pickPkcs12File } from '../storage/device-pickers';
import type { PinnedHttpModule } from './pinned-http-module';

export function createDeviceIdentityProvider(nativeModule: PinnedHttpModule): ClientIdentityProvider {
  return {
    pickIdentity: () => (Platform.OS === 'ios' ? pickFileIdentity() : pickKeyChainIdentity(nativeModule)),
    async readCertificate(identity) {
      // Before version 18, iOS has no function that returns the expiry of a certificate.
      const derBytes = await nativeModule.readCertificate(identity);
      return derBytes ? new X509Certificate(derBytes) : null;
    },
  };
}

async function pickFileIdentity(): Promise<ClientIdentity | null> {
  const copyUri = await pickPkcs12File();
  if (copyUri === null) {
    return null;
  }
  const copy = new File(copyUri);
  try {
    return { pkcs12Base64: fromByteArray(await copy.bytes()), password: '' };
  } finally {
    // The private key belongs in the secure store only.
    copy.delete();
  }
}

async function pickKeyChainIdentity(nativeModule: PinnedHttpModule): Promise<ClientIdentity | null> {
  const keyChainAlias = await nativeModule.chooseKeyChainAlias();
  return keyChainAlias ? { keyChainAlias } : null;
}
