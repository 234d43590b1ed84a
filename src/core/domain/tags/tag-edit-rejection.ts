import { isTagName } from '../../foundation/text/parse-tags';

const MAX_TAG_NAME_LENGTH = 100;

const REJECTION_TEXTS = {
  emptyName: 'Enter a name.',
  invalidName: 'A tag can’t contain spaces or another #.',
  nameTooLong: `Use at most ${MAX_TAG_NAME_LENGTH} characters.`,
  duplicateName: 'Another tag has this name.',
  deletedName: 'A deleted tag had this name, and Actual keeps it reserved. Choose another.',
};

export type TagEditRejection = keyof typeof REJECTION_TEXTS;

export function describeTagEditRejection(rejection: TagEditRejection): string {
  return REJECTION_TEXTS[rejection];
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
