import { toAppError } from './app-error';

describe('toAppError', () => {
  it.each([
    ['Error code 13: database or disk is full', 'diskFull'],
    ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'diskFull'],
    ['You can’t save the file “db.sqlite” because the volume “User” is out of space.', 'diskFull'],
    ['Error code 11: database disk image is malformed', 'corruptDatabase'],
    ['Error code 26: file is not a database', 'corruptDatabase'],
    ['Error code 10: disk I/O error', 'storageFailed'],
    ['undefined is not a function', 'unknown'],
  ])('maps "%s" to the code %s', (message, expectedCode) => {
    expect(toAppError(new Error(message)).code).toBe(expectedCode);
  });
});
