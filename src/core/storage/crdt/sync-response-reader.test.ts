import { create, MessageSchema, SyncResponseSchema, toBinary } from '@actual-app/crdt';
import * as fc from 'fast-check';
import { SyncResponseReader } from './sync-response-reader';

const TIMESTAMP = '2027-01-07T12:34:56.789Z-000A-0123456789abcdef';
const ENVELOPE = {
  timestamp: TIMESTAMP,
  content: new Uint8Array(Buffer.from('0a056e6f7465731201611a046e6f74652204533ac3a9', 'hex')),
};

function encodeResponse(messages) {
  return toBinary(SyncResponseSchema, create(SyncResponseSchema, { messages, merkle: '{"hash":7}' }));
}

function readResponse(bytes) {
  const reader = new SyncResponseReader(bytes, null);
  return { messages: reader.readMessages(Infinity), trie: reader.getServerTrie() };
}

describe('SyncResponseReader', () => {
  it('decodes the messages and the trie', () => {
    expect(readResponse(encodeResponse([ENVELOPE]))).toEqual({
      messages: [{ timestamp: TIMESTAMP, dataset: 'notes', row: 'a', column: 'note', value: 'S:é' }],
      trie: { hash: 7 },
    });
  });

  it('drops a message whose timestamp does not parse', () => {
    expect(readResponse(encodeResponse([{ ...ENVELOPE, timestamp: 'tomorrow' }])).messages).toEqual([]);
  });

  it.each([5, 193, 20_000])('decodes an ASCII value of %i characters', (length) => {
    const message = { dataset: 'notes', row: 'a', column: 'note', value: `S:${'x'.repeat(length)}` };
    const content = toBinary(MessageSchema, create(MessageSchema, message));

    expect(readResponse(encodeResponse([{ timestamp: TIMESTAMP, content }])).messages).toMatchObject([message]);
  });

  it('decodes any text in any field', async () => {
    const text = fc.oneof(fc.string({ maxLength: 300, size: 'max' }), fc.string({ unit: 'grapheme' }));
    const property = fc.property(fc.record({ dataset: text, row: text, column: text, value: text }), (message) => {
      const envelope = { timestamp: TIMESTAMP, content: toBinary(MessageSchema, create(MessageSchema, message)) };

      expect(readResponse(encodeResponse([ENVELOPE, envelope])).messages[1]).toEqual({
        timestamp: TIMESTAMP,
        ...message,
      });
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('stops at the requested message count', () => {
    expect(new SyncResponseReader(encodeResponse([ENVELOPE, ENVELOPE, ENVELOPE]), null).readMessages(2)).toHaveLength(
      2,
    );
  });

  it.each([
    ['an HTML page', new TextEncoder().encode('<!doctype html><title>Sign in</title>')],
    ['an empty body', new Uint8Array()],
    ['a string that ends after its message', encodeResponse([{ ...ENVELOPE, content: Uint8Array.of(10, 5, 97) }])],
    ['a string that is not UTF-8', encodeResponse([{ ...ENVELOPE, content: Uint8Array.of(10, 1, 0xff) }])],
    ['a truncated body', encodeResponse([ENVELOPE]).slice(0, 60)],
  ])('rejects %s', (_title, bytes) => {
    expect(() => readResponse(bytes)).toThrow(expect.objectContaining({ code: 'unexpectedResponse' }));
  });
});
