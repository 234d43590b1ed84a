import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { ICONS } from '../ui/icons';
import { TabStack } from '../ui/tab-stack';
import { NativeTabNavigator } from './native-tab-navigator';

jest.mock('expo-symbols', () => ({ unstable_getMaterialSymbolSourceAsync: async () => null }));

const TABS = ['budget', 'reports'].map((name) => ({ name, title: name, icon: ICONS.more }));
const TAB_LAYOUT = { default: TabStack, unstable_settings: { anchor: 'index' } };

const queryMountedText = (text) => screen.queryByText(text, { includeHiddenElements: true });

function renderTabs() {
  return renderRouter(
    {
      _layout: () => <NativeTabNavigator tabs={TABS} />,
      'budget/_layout': TAB_LAYOUT,
      'budget/index': () => <Text>Budget</Text>,
      'reports/_layout': TAB_LAYOUT,
      'reports/index': () => <Text>Reports</Text>,
      'reports/income': () => <Text>Income</Text>,
    },
    { initialUrl: '/budget' },
  );
}

describe('NativeTabNavigator', () => {
  it('does not mount an unselected tab', async () => {
    await renderTabs();

    expect(queryMountedText('Reports')).toBeNull();
  });

  it('keeps a visited tab mounted', async () => {
    await renderTabs();

    await act(() => router.navigate('/reports'));

    expect(queryMountedText('Budget')).not.toBeNull();
  });

  it('opens a link into a tab that is not mounted', async () => {
    await renderTabs();

    await act(() => router.navigate('/reports/income'));

    expect(screen.getByText('Income')).toBeVisible();
  });
});
