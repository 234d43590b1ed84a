import { createContext, use } from 'react';
import type { Translator } from '../core/foundation/i18n/translator';

export const TranslatorContext = createContext<Translator | null>(null);

/** Returns the runtime's translator. Its identity changes with the locale, so memoized text is calculated again. */
export function useTranslator(): Translator {
  const translator = use(TranslatorContext);
  if (translator === null) {
    throw new Error('TranslatorContext has no provider');
  }
  return translator;
}
