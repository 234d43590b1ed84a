import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { createStore, useStore } from 'zustand';
import { createTestBudget } from '../../../test/support/test-budget';
import { createTranslator } from '../../core/foundation/i18n/translator';
import { TranslatorContext, useTranslator } from '../../ui/use-translator';
import { BudgetSessionContext } from '../runtime/use-budget-session';
import { useBudgetQuery } from './use-budget-query';

const getLanguageTag = (_database, t) => t.deviceLocale.languageTag;
const createLocaleState = (languageTag) => ({ translator: createTranslator({ languageTag, uses24HourClock: false }) });

function LanguageScreen() {
  return <Text>{useBudgetQuery(getLanguageTag, useTranslator())}</Text>;
}

describe('useBudgetQuery', () => {
  it('runs a query that takes the translator again after a locale change', async () => {
    const session = { budget: createTestBudget() };
    const localeStore = createStore(() => createLocaleState('en-US'));
    function Providers({ children }) {
      return (
        <TranslatorContext value={useStore(localeStore).translator}>
          <BudgetSessionContext value={session}>{children}</BudgetSessionContext>
        </TranslatorContext>
      );
    }
    await renderRouter({ index: LanguageScreen }, { wrapper: Providers });

    await act(() => localeStore.setState(createLocaleState('de-DE')));

    expect(screen.getByText('de-DE')).toBeOnTheScreen();
  });
});
