import { BinaryReader } from '@bufbuild/protobuf/wire';
import { type } from 'arktype';
import { parseJson } from '../encoding/parse-json';
import { AppError } from '../errors/app-error';
import type { Cipher } from './cipher';
import type { EncryptedData } from './crypto-provider';
import type { TrieNode } from './merkle-trie';
import type { Message } from './message';
import { normalizeTimestamp, type Timestamp } from './timestamp';

const NO_BYTES: Uint8Array = new Uint8Array();
const textDecoder = new TextDecoder();
const trieSchema = type({ 'hash?': 'number' });

/** Decodes a `SyncResponse` in chunks. The server does not page, so one response can hold the whole log. */
export class SyncResponseReader {
  private readonly reader: BinaryReader;
  private readonly cipher: Cipher | null;
  private trieJson: string | null = null;

  constructor(bytes: Uint8Array, cipher: Cipher | null) {
    // A plain view, because subarray() of a subclass such as Buffer is several times slower.
    this.reader = new BinaryReader(new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength));
    this.cipher = cipher;
  }

  get isFinished(): boolean {
    return this.reader.pos >= this.reader.len;
  }

  /** The share of the response that has been read, from 0 to 1. */
  get progress(): number {
    return this.reader.pos / this.reader.len;
  }

  /** Returns the next messages, in timestamp order. */
  readMessages(maxMessageCount: number): Message[] {
    const { reader } = this;
    const messages: Message[] = [];
    try {
      while (reader.pos < reader.len && messages.length < maxMessageCount) {
        const tag = reader.uint32();
        if (tag === FIELD_1) messages.push(readEnvelope(reader, this.cipher));
        else if (tag === FIELD_2) this.trieJson = reader.string();
        else skipField(reader, tag);
      }
    } catch (cause) {
      throw cause instanceof AppError
        ? cause
        : new AppError('unexpectedResponse', `Invalid sync response at byte ${reader.pos}`, { cause });
    }
    return normalizeMessages(messages);
  }

  /** Available once `isFinished` is true. */
  getServerTrie(): TrieNode {
    const trie = parseJson(this.trieJson, trieSchema);
    if (trie === null) {
      throw new AppError('unexpectedResponse', 'The sync response has no valid merkle field');
    }
    return trie;
  }
}

function normalizeMessages(messages: Message[]): Message[] {
  if (messages.every(({ timestamp }) => normalizeTimestamp(timestamp) === timestamp)) {
    return messages;
  }
  const messagesByTimestamp = new Map<Timestamp, Message>();
  for (const message of messages) {
    const timestamp = normalizeTimestamp(message.timestamp);
    if (timestamp !== null) {
      messagesByTimestamp.set(timestamp, { ...message, timestamp });
    }
  }
  return [...messagesByTimestamp.values()].sort((first, second) => (first.timestamp < second.timestamp ? -1 : 1));
}

// A tag is the field number × 8 plus the wire type: 2 for strings, bytes and messages, and 0 for booleans.
const FIELD_1 = 10;
const FIELD_2 = 18;
const FIELD_3 = 26;
const FIELD_4 = 34;
const BOOLEAN_FIELD_2 = 16;

function skipField(reader: BinaryReader, tag: number): void {
  reader.skip(tag % 8, Math.floor(tag / 8));
}

function readEnvelope(reader: BinaryReader, cipher: Cipher | null): Message {
  const byteCount = reader.uint32();
  const endPosition = reader.pos + byteCount;
  let timestamp = '';
  let isEncrypted = false;
  let content = NO_BYTES;
  while (reader.pos < endPosition) {
    const tag = reader.uint32();
    if (tag === FIELD_1) timestamp = reader.string();
    else if (tag === BOOLEAN_FIELD_2) isEncrypted = reader.bool();
    else if (tag === FIELD_3) content = reader.bytes();
    else skipField(reader, tag);
  }
  if (!isEncrypted) {
    return decodeMessage(timestamp, content);
  }
  if (cipher === null) {
    throw new AppError('decryptionFailed', `Message ${timestamp} is encrypted but the budget has no key`);
  }
  return decodeMessage(timestamp, cipher.decryptBytes(decodeEncryptedData(content)));
}

function decodeEncryptedData(bytes: Uint8Array): EncryptedData {
  const reader = new BinaryReader(bytes);
  const data = { iv: NO_BYTES, authTag: NO_BYTES, ciphertext: NO_BYTES };
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag === FIELD_1) data.iv = reader.bytes();
    else if (tag === FIELD_2) data.authTag = reader.bytes();
    else if (tag === FIELD_3) data.ciphertext = reader.bytes();
    else skipField(reader, tag);
  }
  return data;
}

function decodeMessage(timestamp: string, bytes: Uint8Array): Message {
  const reader = new BinaryReader(bytes);
  // In an ASCII message, string offsets are byte offsets, so one decoder call replaces one for each field.
  const text = textDecoder.decode(bytes);
  const asciiText = text.length === bytes.length ? text : null;
  const message = { timestamp, dataset: '', row: '', column: '', value: '' };
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag === FIELD_1) message.dataset = readString(reader, asciiText);
    else if (tag === FIELD_2) message.row = readString(reader, asciiText);
    else if (tag === FIELD_3) message.column = readString(reader, asciiText);
    else if (tag === FIELD_4) message.value = readString(reader, asciiText);
    else skipField(reader, tag);
  }
  return message;
}

function readString(reader: BinaryReader, asciiText: string | null): string {
  if (asciiText === null) {
    return reader.string();
  }
  const byteCount = reader.uint32();
  reader.pos += byteCount;
  if (reader.pos > reader.len) {
    throw new RangeError(`A string of ${byteCount} bytes ends after its message`);
  }
  return asciiText.slice(reader.pos - byteCount, reader.pos);
}
