import { type } from 'arktype';
import { findSharedEntity, listSharedEntities, setSharedEntity } from '../domain/preferences/shared-entities';
import { createRejection, createSuccess, type Result } from '../foundation/errors/result';
import { foldText } from '../foundation/text/fold-text';
import type { Change } from '../storage/changes/change';
import type { Database } from '../storage/database/database';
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
export type CardRejection = 'invalidDigits' | 'invalidName' | 'alreadyMapped';

const CARD_MAPPING = { name: 'card_mapping', schema: cardMappingSchema };

const ACTUALI_KEY_PREFIX = 'actuali:card_mapping:';

export const MAX_CARD_NAME_LENGTH = 100;

/** Returns the trailing digits of `card`, or else its folded name, so that "Visa •••• 3308" and "3308" are one card. */
function getCardKey(card: string): string {
  return /(\d{3,4})\W*$/.exec(card)?.[1] ?? foldText(card.trim());
}

function getCardMappingId({ source, card }: Card): string {
  return `${source}:${getCardKey(maskCardNumbers(card))}`;
}

export function listCardMappings(database: Database): CardMapping[] {
  return listSharedEntities(database, CARD_MAPPING).map((entity) => entity.value);
}

/** Returns the account that `card` is mapped to. Falls back to the mapping that the Actuali app syncs. */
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

/** Returns the cards of pending imports that have no mapping yet. */
export function listUnmappedCards(database: Database): Card[] {
  const cards = listPendingRecords(database)
    .filter(({ accountId }) => accountId === null)
    .flatMap(({ source, card }) => (isCaptured(source) && card !== undefined ? { source, card } : []))
    .filter((card) => findMappedAccountId(database, card) === null);
  return [...new Map(cards.map((card) => [getCardMappingId(card), card])).values()];
}

/** Checks that `card` is well formed, and that it has no mapping unless it is `previousCard`. */
export function validateCard(database: Database, card: Card, previousCard: Card): Result<void, CardRejection> {
  const text = card.card.trim();
  if (card.source === 'message' && !/^\d{3,4}$/.test(text)) {
    return createRejection('invalidDigits');
  }
  if (text === '' || text.length > MAX_CARD_NAME_LENGTH) {
    return createRejection('invalidName');
  }
  const mappingId = getCardMappingId(card);
  const isDuplicate =
    mappingId !== getCardMappingId(previousCard) && findSharedEntity(database, CARD_MAPPING, mappingId) !== null;
  return isDuplicate ? createRejection('alreadyMapped') : createSuccess();
}

/** Stores `mapping` and moves the card's pending imports to its account, where they may match a transaction. */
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
