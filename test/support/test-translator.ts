import { createTranslator } from '../../src/core/foundation/i18n/translator';

export const t = createTranslator({ languageTag: 'en-US', uses24HourClock: false });
