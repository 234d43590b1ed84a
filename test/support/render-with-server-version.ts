import { act } from '@testing-library/react-native';
import { SERVER_PROFILE } from '../../src/core/runtime/auth/server-profile';
import { renderApp } from './render-app';
import { createServerIdentity } from '../../src/core/server/server-identity';

/** Renders `url` with a server profile of `serverVersion`, which determines whether account groups are available. */
export async function renderWithServerVersion(budget, url, serverVersion = '27.1.0') {
  const app = await renderApp(budget, url);
  await act(() =>
    app.runtime.settings.setValue(SERVER_PROFILE, {
      ...createServerIdentity('https://budget.example.com'),
      serverVersion,
    }),
  );
  return app;
}
