import { type } from 'arktype';
import type { Change } from '../storage/changes/change';
import type { Database } from '../storage/database/database';
import { foldText } from '../foundation/text/fold-text';
import { findSharedEntity, listSharedEntities, setSharedEntity } from '../domain/preferences/shared-entities';
import { isCaptured, type ImportRecord } from './import-entry';
import { maskCardNumbers } from './mask-card-numbers';
import { editPendingImports } from './pending-import-commands';
import { listPendingRecords } from './pending-import-queries';

const cardMappingSchema = type({
  source: '"tap" | "message"',
  /** The card's name or the suffix of its number. */
  card: 'string',
  accountId: 'string',
});

export type CardMapping = typeof cardMappingSchema.infer;

type Card = Pick<CardMapping, 'source' | 'card'>;

const CARD_MAPPING = { name: 'card_mapping', schema: cardMappingSchema };

const ACTUALI_KEY_PREFIX = 'actuali:card_mapping:';

const MAX_CARD_NAME_LENGTH = 100;

/** A name that ends in a suffix is reduced to it, so that "Visa •••• 3308" and "3308" are one card. */
function getCardKey(card: string): string {
  return /(\d{3,4})\W*$/.exec(card)?.[1] ?? foldText(card.trim());
}

function getCardMappingId({ source, card }: Card): string {
  return `${source}:${getCardKey(maskCardNumbers(card))}`;
}

export function listCardMappings(database: Database): CardMapping[] {
  return listSharedEntities(database, CARD_MAPPING).map((entity) => entity.value);
}

/** Falls back to the mapping that the Actuali app syncs. */
export function findMappedAccountId(database: Database, card: Card): string | null {
  const mapping = findSharedEntity(database, CARD_MAPPING, getCardMappingId(card));
  return mapping?.accountId ?? findActualiAccountId(database, card.card);
}

/** Returns the open account of the longest keyword that `card` contains, ignoring case, as Actuali does. */
function findActualiAccountId(database: Database, card: string): string | null {
  const rows = database.selectRows<{ keyword: string; accountId: string }>(
    `SELECT trim(substr(preferences.id, ?)) AS keyword, accounts.id AS accountId
     FROM preferences JOIN accounts ON accounts.id = preferences.value
     WHERE instr(preferences.id, ?) = 1 AND keyword <> '' AND accounts.closed = 0 AND accounts.tombstone = 0
     ORDER BY length(keyword) DESC, lower(keyword)`,
    [ACTUALI_KEY_PREFIX.length + 1, ACTUALI_KEY_PREFIX],
  );
  return rows.find(({ keyword }) => card.toLowerCase().includes(keyword.toLowerCase()))?.accountId ?? null;
}

/** The cards of pending imports that have no mapping yet. */
export function listUnmappedCards(database: Database): Card[] {
  const cards = listPendingRecords(database)
    .filter(({ accountId }) => accountId === null)
    .flatMap(({ source, card }) => (isCaptured(source) && card !== undefined ? { source, card } : []))
    .filter((card) => findMappedAccountId(database, card) === null);
  return [...new Map(cards.map((card) => [getCardMappingId(card), card])).values()];
}

/** The reason why `card` cannot replace `previousCard`, in the user's words, or null. */
export function findCardError(database: Database, card: Card, previousCard: Card): string | null {
  const text = card.card.trim();
  if (card.source === 'message' && !/^\d{3,4}$/.test(text)) {
    return 'Enter only the last 3 or 4 digits.';
  }
  if (text === '' || text.length > MAX_CARD_NAME_LENGTH) {
    return `Enter a name of up to ${MAX_CARD_NAME_LENGTH} characters.`;
  }
  const mappingId = getCardMappingId(card);
  const isDuplicate =
    mappingId !== getCardMappingId(previousCard) && findSharedEntity(database, CARD_MAPPING, mappingId) !== null;
  return isDuplicate ? 'This card is already mapped.' : null;
}

/** Also moves the card's pending imports to the account, where they may match a transaction. */
export function saveCardMapping(change: Change, mapping: CardMapping, previousCard: Card = mapping): void {
  const { source, card, accountId } = mapping;
  const mappingId = getCardMappingId(mapping);
  if (getCardMappingId(previousCard) !== mappingId) {
    deleteCardMapping(change, previousCard);
  }
  setSharedEntity(change, CARD_MAPPING, mappingId, { source, card: maskCardNumbers(card.trim()), accountId });
  const isOfCard = (record: ImportRecord): boolean =>
    record.source === source &&
    record.card !== undefined &&
    getCardMappingId({ source, card: record.card }) === mappingId;
  const importIds = listPendingRecords(change.database)
    .filter(isOfCard)
    .map(({ id }) => id);
  editPendingImports(change, importIds, { accountId });
}

export function deleteCardMapping(change: Change, card: Card): void {
  setSharedEntity(change, CARD_MAPPING, getCardMappingId(card), null);
}
