import { startApp } from '../src/start-app';
import { completeOpenIdPopup } from './browser/complete-openid-popup';
import { createDevServices } from './create-dev-services';

if (!completeOpenIdPopup()) {
  startApp(createDevServices());
}
