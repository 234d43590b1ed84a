import { AppError } from './app-error';

const MAX_NAME_LENGTH = 200;

/** Checks a name that the user typed. Surrounding whitespace and letter case are ignored. Returns null when it is valid. */
export function findNameError(name: string, siblings: readonly { name: string }[]): AppError | null {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return new AppError('emptyName', 'name must not be blank');
  }
  if (trimmedName.length > MAX_NAME_LENGTH) {
    return new AppError('textTooLong', `name has ${trimmedName.length} characters, the limit is ${MAX_NAME_LENGTH}`);
  }
  const isDuplicate = siblings.some((sibling) => sibling.name.toLowerCase() === trimmedName.toLowerCase());
  return isDuplicate ? new AppError('duplicateName', 'name equals the name of a sibling row') : null;
}

/** Lets a command enforce the check that its form displays. */
export function throwIfError(error: AppError | null): void {
  if (error !== null) {
    throw error;
  }
}
