import { create, EncryptedDataSchema, MessageSchema, SyncRequestSchema, toBinary } from '@actual-app/crdt';
import { BinaryWriter } from '@bufbuild/protobuf/wire';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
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

const ENCODE_CHUNK_SIZE = 200;

export async function encodeSyncRequest(
  { messages, keyId, ...fields }: SyncRequest,
  cipher: Cipher | null,
): Promise<Uint8Array> {
  // The server accepts plaintext for an encrypted budget, so only this check prevents that leak.
  if (keyId !== null && cipher === null) {
    throw new Error(`cipher is required for keyId ${keyId}`);
  }
  // Concatenated protobuf messages decode as one, with their repeated fields appended.
  const writer = new BinaryWriter();
  writer.raw(toBinary(SyncRequestSchema, create(SyncRequestSchema, { ...fields, keyId: keyId ?? '' })));
  for (let index = 0; index < messages.length; index += ENCODE_CHUNK_SIZE) {
    const envelopes = messages.slice(index, index + ENCODE_CHUNK_SIZE).map((message) => ({
      timestamp: message.timestamp,
      isEncrypted: cipher !== null,
      content: encodeContent(message, cipher),
    }));
    writer.raw(toBinary(SyncRequestSchema, create(SyncRequestSchema, { messages: envelopes })));
    await yieldToEventLoop();
  }
  return writer.finish();
}

function encodeContent({ dataset, row, column, value }: Message, cipher: Cipher | null): Uint8Array {
  const plaintext = toBinary(MessageSchema, create(MessageSchema, { dataset, row, column, value }));
  if (cipher === null) {
    return plaintext;
  }
  const { iv, authTag, ciphertext } = cipher.encryptBytes(plaintext);
  return toBinary(EncryptedDataSchema, create(EncryptedDataSchema, { iv, authTag, data: ciphertext }));
}
