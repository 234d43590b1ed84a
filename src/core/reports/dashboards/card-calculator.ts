import { createTaskQueue } from '../../foundation/async/task-queue';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Translator } from '../../foundation/i18n/translator';
import type { Database } from '../../storage/database/database';
import type { CardData } from '../cards/card-type';
import type { CardDefinition } from './card-definition';
import { getCardType } from './card-types';

/** A card's figures, with the definition that they were calculated for. */
export interface CardResult extends CardDefinition {
  data: CardData;
}

export interface CardRequest extends CardDefinition {
  today: CalendarDate;
}

interface CardCalculator {
  calculateCard(signal: AbortSignal | undefined, t: Translator, request: CardRequest): Promise<CardResult>;
  /** Returns the result of an equal request that has completed. */
  findResult(t: Translator, request: CardRequest): CardResult | undefined;
}

/**
 * Returns a calculator that runs one card at a time, so that the steps of several cards never add up to a long one. It
 * keeps its results, and is therefore valid only until the next commit.
 */
export function createCardCalculator(database: Database): CardCalculator {
  const enqueueTask = createTaskQueue();
  const results = new Map<string, CardResult>();
  const getKey = (t: Translator, request: CardRequest): string => JSON.stringify([t.deviceLocale, request]);
  return {
    findResult: (t, request) => results.get(getKey(t, request)),
    calculateCard: (signal, t, request) =>
      enqueueTask(async () => {
        const key = getKey(t, request);
        const { typeId, meta, today } = request;
        let result = results.get(key);
        if (result === undefined) {
          await yieldToEventLoop(signal);
          result = {
            typeId,
            meta,
            data: await getCardType(typeId).calculateData({ database, signal, t, today }, meta),
          };
          results.set(key, result);
        }
        return result;
      }),
  };
}
