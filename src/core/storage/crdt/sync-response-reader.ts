import { BinaryReader } from '@bufbuild/protobuf/wire';
import { type } from 'arktype';
import { parseJson } from '../../foundation/text/parse-json';
import { AppError } from '../../foundation/errors/app-error';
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
  private readonly bytes: Uint8Array;
  private readonly reader: BinaryReader;
  private readonly cipher: Cipher | null;
  private trieJson: string | null = null;

  constructor(bytes: Uint8Array, cipher: Cipher | null) {
    // A plain view, because subarray() of a subclass such as Buffer is several times slower.
    this.bytes = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    this.reader = new BinaryReader(this.bytes);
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
        if (tag === FIELD_1) messages.push(readEnvelope(reader, this.bytes, this.cipher));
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

/** `reader` reads `bytes`. */
function readEnvelope(reader: BinaryReader, bytes: Uint8Array, cipher: Cipher | null): Message {
  const byteCount = reader.uint32();
  const endPosition = reader.pos + byteCount;
  const asciiRange = cipher === null ? decodeAsciiRange(bytes, reader.pos, endPosition) : null;
  let timestamp = '';
  let isEncrypted = false;
  let contentPosition = endPosition;
  let contentByteCount = 0;
  while (reader.pos < endPosition) {
    const tag = reader.uint32();
    if (tag === FIELD_1) {
      timestamp = readString(reader, asciiRange);
    } else if (tag === FIELD_3) {
      contentByteCount = reader.uint32();
      contentPosition = reader.pos;
      reader.pos += contentByteCount;
    } else if (tag === BOOLEAN_FIELD_2) {
      isEncrypted = reader.bool();
    } else {
      skipField(reader, tag);
    }
  }
  assertEndPosition(reader, endPosition);
  if (isEncrypted) {
    return decryptMessage(timestamp, bytes.subarray(contentPosition, contentPosition + contentByteCount), cipher);
  }
  reader.pos = contentPosition;
  const message = readMessage(reader, contentPosition + contentByteCount, timestamp, asciiRange);
  reader.pos = endPosition;
  return message;
}

function decryptMessage(timestamp: string, content: Uint8Array, cipher: Cipher | null): Message {
  if (cipher === null) {
    throw new AppError('decryptionFailed', `Message ${timestamp} is encrypted but the budget has no key`);
  }
  const bytes = cipher.decryptBytes(decodeEncryptedData(content));
  return readMessage(new BinaryReader(bytes), bytes.length, timestamp, decodeAsciiRange(bytes, 0, bytes.length));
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

function readMessage(
  reader: BinaryReader,
  endPosition: number,
  timestamp: string,
  asciiRange: AsciiRange | null,
): Message {
  const message = { timestamp, dataset: '', row: '', column: '', value: '' };
  while (reader.pos < endPosition) {
    const tag = reader.uint32();
    if (tag === FIELD_1) message.dataset = readString(reader, asciiRange);
    else if (tag === FIELD_2) message.row = readString(reader, asciiRange);
    else if (tag === FIELD_3) message.column = readString(reader, asciiRange);
    else if (tag === FIELD_4) message.value = readString(reader, asciiRange);
    else skipField(reader, tag);
  }
  assertEndPosition(reader, endPosition);
  return message;
}

function assertEndPosition({ pos, len }: BinaryReader, endPosition: number): void {
  if (pos !== endPosition || pos > len) {
    throw new RangeError(`The last field ends at byte ${pos}, its message at ${endPosition} and the input at ${len}`);
  }
}

/** Bytes that decode to one character each, so that one decoder call replaces one for each field. */
interface AsciiRange {
  text: string;
  startPosition: number;
}

function decodeAsciiRange(bytes: Uint8Array, startPosition: number, endPosition: number): AsciiRange | null {
  const text = textDecoder.decode(bytes.subarray(startPosition, endPosition));
  return text.length === endPosition - startPosition ? { text, startPosition } : null;
}

function readString(reader: BinaryReader, asciiRange: AsciiRange | null): string {
  if (asciiRange === null) {
    return reader.string();
  }
  const byteCount = reader.uint32();
  const startIndex = reader.pos - asciiRange.startPosition;
  reader.pos += byteCount;
  return asciiRange.text.slice(startIndex, startIndex + byteCount);
}
