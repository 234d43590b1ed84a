import { createDiningBudget } from '../support/start-test-client';
import { createTestDevice, DEVICE_MODELS, launchApp } from './launch-app';

describe.each(DEVICE_MODELS)('a launch on $name', (model) => {
  const launchWithLanguages = (languageTags) =>
    launchApp({ ...createTestDevice(model, createDiningBudget().budget), languageTags });

  it('uses the first language that the app has', async () => {
    const app = await launchWithLanguages(['sv-SE', 'de-AT', 'en-US']);

    expect(app.listTexts()).toContain('Zu budgetieren');
  });

  it.each([
    ['en-US', []],
    ['fr-FR', ['fr']],
  ])('evaluates only the catalog of %s', async (languageTag, expectedLanguages) => {
    const { evaluatedModulePaths } = (await launchWithLanguages([languageTag])).host.runtime;

    expect(evaluatedModulePaths.flatMap((path) => /catalogs\/(.+)\.json/.exec(path)?.[1] ?? [])).toEqual(
      expectedLanguages,
    );
  });
});
