import type { Message } from '../../storage/crdt/message';
import type { Timestamp } from '../../storage/crdt/timestamp';

type UploadMessage = Message & { historyEntryId?: number };

/** Returns the oldest messages after `after`. */
export type ListMessages<Item> = (after: Timestamp, maxMessageCount: number) => Item[];

interface BatchLimits {
  after: Timestamp;
  before: Timestamp;
  maxByteCount: number;
}

const FIRST_PAGE_SIZE = 2;
const MAX_PAGE_SIZE = 200;
const MAX_MESSAGE_COUNT = 2000;

/** The timestamp, the IV and tag of an encrypted message, and the protobuf framing. */
const ENVELOPE_BYTE_COUNT = 100;

/** Returns an upper bound of the encoded size. A UTF-16 code unit takes at most three bytes in UTF-8. */
export function estimateByteCount({ dataset, row, column, value }: Message): number {
  return ENVELOPE_BYTE_COUNT + dataset.length + row.length + column.length + value.length * 3;
}

/** Returns the messages of one request. A first message above `maxByteCount` is returned alone. */
export function readUploadBatch<Item extends UploadMessage>(
  listMessages: ListMessages<Item>,
  { after, before, maxByteCount }: BatchLimits,
): Item[] {
  const batch: Item[] = [];
  let byteCount = 0;
  while (true) {
    // Pages double in size, so that little is read beyond a batch of a few large messages.
    const pageSize = Math.min(batch.length + FIRST_PAGE_SIZE, MAX_PAGE_SIZE);
    const page = listMessages(batch.at(-1)?.timestamp ?? after, pageSize).filter(({ timestamp }) => timestamp < before);
    for (const message of page) {
      byteCount += estimateByteCount(message);
      if (batch.length === MAX_MESSAGE_COUNT || (batch.length > 0 && byteCount > maxByteCount)) {
        return removePartialChange(batch, message);
      }
      batch.push(message);
    }
    if (page.length < pageSize) {
      return batch;
    }
  }
}

/**
 * Returns the server stores a request atomically, so other devices never see half of a change that fits one request.
 */
function removePartialChange<Item extends UploadMessage>(batch: Item[], { historyEntryId }: Item): Item[] {
  const changeIndex = batch.findIndex((message) => message.historyEntryId === historyEntryId);
  return changeIndex > 0 ? batch.slice(0, changeIndex) : batch;
}
