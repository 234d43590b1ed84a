import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createCsv, createOfx, createXlsx } from '../support/statement-files';
import { ANDROID, IOS_26 } from './host/device';
import { selectInstalledRows } from './host/install-budget';
import { launchWithBudget } from './launch-app';

/** The name has characters that a URL escapes. */
function writeStatement(directory, content) {
  const filePath = path.join(directory, 'March 100%25 #1');
  mkdirSync(directory, { recursive: true });
  writeFileSync(filePath, content);
  return { filePath, uri: pathToFileURL(filePath).href };
}

async function importIntoChecking(app) {
  await app.press(/^Checking/);
  await app.press('Import');
  return selectInstalledRows(app.device, 'SELECT amount, imported_description AS payee FROM transactions');
}

describe('a statement file', () => {
  it('that iOS opens in the app is imported, and its copy is deleted', async () => {
    const app = await launchWithBudget(IOS_26);
    const content = Buffer.from(createCsv('2027-01-10,Café,-4.50'), 'latin1');
    const { filePath, uri } = writeStatement(path.join(app.device.documentDirectory, 'Inbox'), content);

    await app.openLink(uri);

    expect(await importIntoChecking(app)).toEqual([{ amount: -450, payee: 'Café' }]);
    expect(existsSync(filePath)).toBe(false);
  });

  it('that is picked on iOS is imported', async () => {
    const app = await launchWithBudget(IOS_26, { url: 'budgetclient://pending-imports' });
    const { uri } = writeStatement(
      app.device.cacheDirectory,
      createXlsx({ rows: [[{ serial: 46397 }, 'Café', -4.5]] }),
    );
    app.host.replacements.set('RNDocumentPicker.pick', async () => [{ uri, hasRequestedType: true }]);

    await app.press('Import File');

    expect(await importIntoChecking(app)).toEqual([{ amount: -450, payee: 'Café' }]);
  });

  it('that an Android app shares is imported', async () => {
    const app = await launchWithBudget(ANDROID);
    const { uri } = writeStatement(app.device.cacheDirectory, createOfx({}));
    app.host.replacements.set('ExpoSharing.getSharedPayloads', () => [{ mimeType: 'application/x-ofx', value: uri }]);

    await app.openLink('budgetclient://expo-sharing');

    expect(await importIntoChecking(app)).toEqual([{ amount: -450, payee: 'Corner Shop' }]);
  });
});
