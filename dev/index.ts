import { startApp } from '../src/start-app';
import { addSafeArea } from './browser/add-safe-area';
import { completeOpenIdPopup } from './browser/complete-openid-popup';
import { createDevServices } from './create-dev-services';

if (!completeOpenIdPopup()) {
  const routes = require.context('../src/app');
  startApp(createDevServices(), process.env.EXPO_OS === 'web' ? addSafeArea(routes) : routes);
}
