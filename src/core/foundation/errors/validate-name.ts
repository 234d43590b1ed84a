import { createRejection, createSuccess, type Result } from './result';

const MAX_NAME_LENGTH = 200;

/** Each rejection is an `ErrorCode`: a form shows it with `describeErrorCode`, and a command calls `throwIfRejected`. */
export type NameValidation = Result<void, 'emptyName' | 'textTooLong' | 'duplicateName'>;

/** Rejects a `name` that is blank, too long, or used by one of `siblings`. Ignores surrounding whitespace and case. */
export function validateName(name: string, siblings: readonly { name: string }[]): NameValidation {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return createRejection('emptyName');
  }
  if (trimmedName.length > MAX_NAME_LENGTH) {
    return createRejection('textTooLong');
  }
  const isDuplicate = siblings.some((sibling) => sibling.name.toLowerCase() === trimmedName.toLowerCase());
  return isDuplicate ? createRejection('duplicateName') : createSuccess();
}
