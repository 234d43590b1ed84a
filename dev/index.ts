import { startApp } from '../src/start-app';
import { createDevServices } from './create-dev-services';

startApp(createDevServices());
