import { create, EncryptedDataSchema, MessageSchema, SyncRequestSchema, toBinary } from '@actual-app/crdt';
import type { Cipher } from './cipher';
import type { Message } from './message';
import type { Timestamp } from './timestamp';

export interface SyncRequest {
  fileId: string;
  groupId: string;
  keyId: string | null;
  since: Timestamp;
  messages: readonly Message[];
}

export function encodeSyncRequest({ messages, keyId, ...fields }: SyncRequest, cipher: Cipher | null): Uint8Array {
  // The server accepts plaintext for an encrypted budget, so only this check prevents that leak.
  if (keyId !== null && cipher === null) {
    throw new Error(`cipher is required for keyId ${keyId}`);
  }
  const envelopes = messages.map((message) => ({
    timestamp: message.timestamp,
    isEncrypted: cipher !== null,
    content: encodeContent(message, cipher),
  }));
  return toBinary(SyncRequestSchema, create(SyncRequestSchema, { ...fields, keyId: keyId ?? '', messages: envelopes }));
}

function encodeContent({ dataset, row, column, value }: Message, cipher: Cipher | null): Uint8Array {
  const plaintext = toBinary(MessageSchema, create(MessageSchema, { dataset, row, column, value }));
  if (cipher === null) {
    return plaintext;
  }
  const { iv, authTag, ciphertext } = cipher.encryptBytes(plaintext);
  return toBinary(EncryptedDataSchema, create(EncryptedDataSchema, { iv, authTag, data: ciphertext }));
}
