import { act, configure, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { toast } from 'sonner-native';
import { JsMenu } from '../../dev/fakes/js-menu';
import { JsTabNavigator } from '../../dev/fakes/js-tab-navigator';
import { AppProviders } from '../../src/components/app-shell/app-providers';
import { startRuntime } from '../../src/core/runtime/lifecycle/start-runtime';
import { SyncScheduler } from '../../src/core/sync/exchange/sync-scheduler';
import { getKeyLabels } from './keypad-labels';
import { registerCleanup } from './register-cleanup';
import { createTestRuntime } from './test-server';
import { createServerIdentity } from '../../src/core/server/server-identity';

function TestDatePicker({ onSelect, onDismiss }) {
  function selectDate(date) {
    onSelect(date);
    onDismiss();
  }

  return <TextInput aria-label="Choose a date" onChangeText={selectDate} />;
}

async function renderRoutes(runtime, initialUrl) {
  const services = {
    ...runtime.services,
    haptics: { playFeedback: jest.fn() },
    clipboard: { readText: jest.fn(async () => '') },
    controls: {
      TabNavigator: JsTabNavigator,
      Menu: JsMenu,
      DatePicker: TestDatePicker,
      confirmAction: jest.fn(async () => true),
    },
  };
  const router = await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} runtime={runtime}>
        {children}
      </AppProviders>
    ),
  });
  registerCleanup(() => act(() => toast.dismiss()));
  return { runtime, services, getPathname: router.getPathname };
}

/** Renders the real routes at `initialUrl` with `budget` open. Timers are fake, and a sync succeeds without a server. */
export function renderApp(budget, initialUrl, serviceOverrides = {}) {
  configure({ asyncUtilTimeout: 1000 });
  const runtime = createTestRuntime({ clock: budget.clock, ...serviceOverrides });
  const syncScheduler = new SyncScheduler(async () => undefined);
  const localBudget = {
    origin: createServerIdentity('https://budget.example.com'),
    fileId: 'test-file',
    name: 'Test Budget',
    directory: 'budgets/test',
  };
  runtime.state.setState({
    isStarted: true,
    session: { localBudget, budget, syncScheduler, close: () => syncScheduler.stop() },
  });
  return renderRoutes(runtime, initialUrl);
}

/** Starts `runtime` as a launch does, with real timers, for tests that use a real server. */
export async function launchApp(runtime = createTestRuntime(), initialUrl = '/') {
  configure({ asyncUtilTimeout: 20_000 });
  const result = await renderRoutes(runtime, initialUrl);
  jest.useRealTimers();
  // Real requests and file operations update the screen at times that no `act` call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerCleanup(() => (globalThis.IS_REACT_ACT_ENVIRONMENT = true));
  await act(() => startRuntime(runtime));
  return result;
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressKeys(keys) {
  for (const label of getKeyLabels(keys)) {
    await userEvent.press(screen.getByLabelText(label));
  }
}

/** Replaces the text of the field with the given label. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function selectMenuItem(menuLabel, itemTitle) {
  await pressButton(menuLabel);
  await userEvent.press(screen.getByRole('menuitem', { name: itemTitle }));
}
