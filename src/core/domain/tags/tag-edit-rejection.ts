import type { Translator, LazyText } from '../../foundation/i18n/translator';
import { isTagName } from '../../foundation/text/parse-tags';

const MAX_TAG_NAME_LENGTH = 100;

const REJECTION_TEXTS = {
  emptyName: (t) => t('Enter a name.'),
  invalidName: (t) => t('A tag can’t contain spaces or another #.'),
  nameTooLong: (t) => t('Use at most {{maxLength}} characters.', { maxLength: MAX_TAG_NAME_LENGTH }),
  duplicateName: (t) => t('Another tag has this name.'),
  deletedName: (t) => t('A deleted tag had this name, and Actual keeps it reserved. Choose another.'),
} satisfies Record<string, LazyText>;

export type TagEditRejection = keyof typeof REJECTION_TEXTS;

export function describeTagEditRejection(t: Translator, rejection: TagEditRejection): string {
  return REJECTION_TEXTS[rejection](t);
}

/** `name` is without the `#`. */
export function findTagSyntaxRejection(name: string): TagEditRejection | null {
  if (name === '') {
    return 'emptyName';
  }
  if (name.length > MAX_TAG_NAME_LENGTH) {
    return 'nameTooLong';
  }
  return isTagName(name) ? null : 'invalidName';
}
