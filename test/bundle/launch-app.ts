import { registerCleanup } from '../support/register-cleanup';
import { createDiningBudget } from '../support/start-test-client';
import { createTestDirectory } from '../support/test-paths';
import { getBundle } from './get-bundle';
import { App } from './host/app';
import { ANDROID, createDevice, IOS_26 } from './host/device';
import { installBudget } from './host/install-budget';

/** One device model for each bundle. */
export const DEVICE_MODELS = [IOS_26, ANDROID];

/** Returns a new installation on `model`. With `budget`, it is signed in and offline, and has a copy of that budget. */
export function createTestDevice(model, budget = null) {
  const device = createDevice(model, createTestDirectory());
  if (budget !== null) {
    installBudget(device, budget);
  }
  return device;
}

/** Launches the production bundle on `device` for several tests. The caller terminates the app. */
export async function launchSharedApp(device, { durationMs = undefined, ...launchOptions } = {}) {
  const app = new App(getBundle(device.platform), device, launchOptions);
  await app.launch(durationMs);
  return app;
}

/** Launches the production bundle on `device`, until the end of the test. */
export async function launchApp(device, launchOptions = {}) {
  const app = await launchSharedApp(device, launchOptions);
  registerCleanup(() => app.terminate());
  return app;
}

/** Launches on a new `model` whose budget has the account Checking and the category Dining. */
export function launchWithBudget(model, launchOptions = {}) {
  return launchApp(createTestDevice(model, createDiningBudget().budget), launchOptions);
}

export function countRequests(app) {
  return app.host.listCalls('NativeRequest.start').length;
}
