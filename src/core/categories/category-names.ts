import { AppError } from '../errors/app-error';

const MAX_NAME_LENGTH = 100;

interface NamedRow {
  /** Absent for a row that is not created yet. */
  id?: string;
  name: string;
}

/** `siblings` are the categories of the row's group, or all groups. Actual compares names without letter case. */
export function findNameError({ id, name }: NamedRow, siblings: readonly NamedRow[]): AppError | null {
  const comparableName = name.trim().toUpperCase();
  if (comparableName === '') {
    return new AppError('emptyName', 'name must not be empty');
  }
  if (name.trim().length > MAX_NAME_LENGTH) {
    return new AppError('textTooLong', `name must have at most ${MAX_NAME_LENGTH} characters, received ${name.length}`);
  }
  const isDuplicate = siblings.some((sibling) => sibling.id !== id && sibling.name.toUpperCase() === comparableName);
  return isDuplicate ? new AppError('duplicateName', 'name must be unique among its siblings') : null;
}

export function assertValidName(row: NamedRow, siblings: readonly NamedRow[]): void {
  const error = findNameError(row, siblings);
  if (error !== null) {
    throw error;
  }
}
