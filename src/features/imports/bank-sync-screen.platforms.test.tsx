import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createImportBudget } from '../../../test/support/import-builders';
import { renderBankSync } from '../../../test/support/render-bank-sync';

const findButton = (name) => screen.findByRole('button', { name });

describe('the wallet', () => {
  it('explains the alternative when it cannot be read', async () => {
    await renderBankSync(createImportBudget(), { wallet: { hasEntitlement: false } });
    await findButton('Link Account');

    const expectedText = Platform.select({ ios: /automation in Shortcuts/, default: /^Google Wallet doesn’t share/ });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
