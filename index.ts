import { startApp } from './src/start-app';
import { createDeviceServices } from './src/platform/create-device-services';

startApp(createDeviceServices());
