import { setPreference } from '../../domain/preferences/preferences';
import { AppError } from '../../foundation/errors/app-error';
import type { Change } from '../../storage/changes/change';
import { moveItemBefore } from '../../storage/changes/sort-order';
import type { CardSize } from '../cards/card-type';
import { hasMetaChanges, parseCardMeta, validateCard, type CardMeta } from './card-definition';
import { getCardType, type CardTypeId } from './card-types';
import { calculateReorderedPositions, getAppendPosition } from './grid-layout';
import { listPages, type Card } from './list-pages';
import { ensurePage } from './page-commands';

const DEFAULT_SIZE: CardSize = { width: 4, height: 2 };

/**
 * Adds a card at the end of the page `pageId`, and returns its id. It turns on the type's feature flag, without which
 * the official app would leave a gap.
 */
export function addCard(
  change: Change,
  pageId: string,
  typeId: CardTypeId,
  options: CardMeta = {},
  size: CardSize = getCardType(typeId).initialSize ?? DEFAULT_SIZE,
): string {
  const { initialMeta, featureFlag } = getCardType(typeId);
  const meta = { ...initialMeta, ...options };
  // An invalid meta can crash the official app, as that of a custom report without an id does.
  if (!validateCard(typeId, meta).isOk) {
    throw new Error(`meta does not match the schema of ${typeId}`);
  }
  const { cards } = ensurePage(change, pageId);
  if (featureFlag !== undefined) {
    setPreference(change, `flags.${featureFlag}`, 'true');
  }
  return change.insertRow('dashboard', {
    meta: JSON.stringify(meta),
    dashboard_page_id: pageId,
    ...size,
    ...getAppendPosition(cards, size.width),
    // The type is the last message, so a client that has received only some of them shows no incomplete card.
    type: typeId,
  });
}

/** Sets the keys of `patch` in the stored meta of the card `cardId`, and keeps all others. Undefined removes a key. */
export function updateCardMeta(change: Change, cardId: string, patch: CardMeta): void {
  const meta = parseCardMeta(getCardWithSiblings(change, cardId).card.metaJson);
  if (meta === null) {
    throw new Error(`The meta of card ${cardId} is not a JSON object`);
  }
  if (hasMetaChanges(meta, patch)) {
    change.updateRow('dashboard', cardId, { meta: JSON.stringify({ ...meta, ...patch }) });
  }
}

/** Deletes the card `cardId`. The custom report that it shows stays. */
export function removeCard(change: Change, cardId: string): void {
  change.deleteRow('dashboard', cardId);
}

/** Deletes the custom report `reportId` and the cards that show it. */
export function deleteReportWithCards(change: Change, reportId: string): void {
  for (const { id, typeId, metaJson } of listPages(change.database).flatMap(({ cards }) => cards)) {
    if (typeId === 'custom-report' && parseCardMeta(metaJson)?.id === reportId) {
      removeCard(change, id);
    }
  }
  change.deleteRow('custom_reports', reportId);
}

/** Moves the card `cardId` before `beforeId` in the phone's order, or to the end of its page when that is null. */
export function moveCard(change: Change, cardId: string, beforeId: string | null): void {
  const { card, siblings } = getCardWithSiblings(change, cardId);
  change.writeRows('dashboard', calculateReorderedPositions(siblings, moveItemBefore(siblings, card, beforeId)));
}

/** `siblings` are all the cards of the page, including `card`. */
function getCardWithSiblings({ database }: Change, cardId: string): { card: Card; siblings: Card[] } {
  for (const { cards } of listPages(database)) {
    const card = cards.find(({ id }) => id === cardId);
    if (card !== undefined) {
      return { card, siblings: cards };
    }
  }
  throw new AppError('rowDeleted', `Card ${cardId} is deleted`);
}
