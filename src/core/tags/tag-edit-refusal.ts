import { isTagName } from '../encoding/parse-tags';

const MAX_TAG_NAME_LENGTH = 100;

const REFUSAL_TEXTS = {
  emptyName: 'Enter a name.',
  invalidName: 'A tag can’t contain spaces or another #.',
  nameTooLong: `Use at most ${MAX_TAG_NAME_LENGTH} characters.`,
  duplicateName: 'Another tag has this name.',
  deletedName: 'A deleted tag had this name, and Actual keeps it reserved. Choose another.',
};

export type TagEditRefusal = keyof typeof REFUSAL_TEXTS;

export function describeTagEditRefusal(refusal: TagEditRefusal): string {
  return REFUSAL_TEXTS[refusal];
}

/** `name` is without the `#`. */
export function findTagSyntaxRefusal(name: string): TagEditRefusal | null {
  if (name === '') {
    return 'emptyName';
  }
  if (name.length > MAX_TAG_NAME_LENGTH) {
    return 'nameTooLong';
  }
  return isTagName(name) ? null : 'invalidName';
}
