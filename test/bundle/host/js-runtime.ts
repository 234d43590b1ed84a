import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { types } from 'node:util';
import vm from 'node:vm';
import type { Bundle } from './bundle';
import { VirtualClock } from './virtual-clock';

const MAX_TASK_COUNT = 50_000;

/** Removes the built-ins that V8 has and Hermes lacks, so that a library that needs one fails here too. */
const HERMES_SETUP_SCRIPT = `
  for (const name of ['SharedArrayBuffer', 'Temporal', 'WebAssembly']) delete globalThis[name];
  for (const name of ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat',
    'Segmenter', 'supportedValuesOf']) delete Intl[name];
  delete Array.fromAsync;
  delete Array.prototype.toSorted;
  delete Uint8Array.fromBase64;
`;

type ModuleFactory = (...args: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, moduleId: number, ...args: unknown[]) => void;

/** The standard globals, and those that the bundle defines for the native side. */
type BundleGlobal = typeof globalThis & {
  __r(moduleId: number): Record<string, unknown>;
  __rctDeviceEventEmitter: { emit(eventName: string, payload?: unknown): void };
  ErrorUtils: { reportFatalError(error: unknown): void };
  RN$AppRegistry: {
    runApplication(appKey: string, parameters: object): void;
    startHeadlessTask(taskId: number, taskKey: string, data: object): void;
  };
};

/** The JavaScript thread of one launch: a global scope of its own, and an event loop on virtual time. */
export class JsRuntime {
  readonly global = vm.createContext(vm.constants.DONT_CONTEXTIFY) as BundleGlobal;
  readonly clock: VirtualClock;
  readonly evaluatedModulePaths: string[] = [];
  private readonly moduleIdsByPath = new Map<string, number>();
  private readonly pendingOperations = new Set<Promise<unknown>>();
  private readonly failures: string[] = [];

  constructor(startTime: number) {
    this.clock = new VirtualClock(startTime);
    vm.runInContext(HERMES_SETUP_SCRIPT, this.global);
  }

  /** Evaluates the bundle, in which the modules at `skippedPaths` do nothing. */
  evaluateBundle({ script, modulePaths }: Bundle, skippedPaths: string[] = []): void {
    const remainingPaths = [...modulePaths];
    // Metro's runtime assigns `__d`, and the bundle then calls it once for each module, with an id but no path.
    let defineModule: DefineModule;
    const defineTrackedModule: DefineModule = (factory, moduleId, ...args) => {
      const modulePath = remainingPaths.shift() ?? '';
      this.moduleIdsByPath.set(modulePath, moduleId);
      const evaluateModule: ModuleFactory = (...factoryArgs) => {
        this.evaluatedModulePaths.push(modulePath);
        factory(...factoryArgs);
      };
      defineModule(skippedPaths.includes(modulePath) ? () => undefined : evaluateModule, moduleId, ...args);
    };
    Object.defineProperty(this.global, '__d', {
      get: () => defineTrackedModule,
      set: (value: DefineModule) => (defineModule = value),
    });
    script.runInContext(this.global, { displayErrors: false });
  }

  /** Returns the exports of the bundled module at `modulePath`, such as `/src/platform/device-haptics.ts`. */
  requireModule(modulePath: string): Record<string, unknown> {
    const moduleId = this.moduleIdsByPath.get(modulePath);
    if (moduleId === undefined) {
      throw new Error(`The bundle has no module ${modulePath}`);
    }
    return this.global.__r(moduleId);
  }

  /** Makes the current or next `advanceTime` reject. Unlike an exception, this cannot be caught by the app. */
  reportFailure(message: string): void {
    this.failures.push(message);
  }

  /** Calls `callback` as the native side calls JavaScript: an exception goes to the bundle's global error handler. */
  callGuarded(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      this.global.ErrorUtils.reportFatalError(error);
    }
  }

  /** Schedules `callback` on the event loop. The parameters and the result are those of `VirtualClock.scheduleTask`. */
  scheduleTask(callback: () => void, delayMs?: number, id?: number): number {
    return this.clock.scheduleTask(() => this.callGuarded(callback), delayMs, id);
  }

  /**
   * Runs the event loop for `durationMs` of virtual time. A native operation, such as a request, takes no virtual time,
   * so a slow machine triggers no timeout.
   */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.clock.currentTime + durationMs;
    for (let taskCount = 0; taskCount < MAX_TASK_COUNT; taskCount += 1) {
      await this.waitForOperations();
      if (!this.clock.runNextTask(endTime)) {
        return this.throwFailures();
      }
    }
    throw new Error(`${MAX_TASK_COUNT} tasks ran within ${durationMs} ms`);
  }

  /** Copies bytes, errors and promises into the bundle's realm, where `instanceof` rejects those of the host. */
  convertValue(value: unknown): unknown {
    if (types.isUint8Array(value)) {
      return new this.global.Uint8Array(value);
    }
    if (types.isArrayBuffer(value) && !(value instanceof this.global.ArrayBuffer)) {
      return new this.global.Uint8Array(new Uint8Array(value)).buffer;
    }
    return types.isPromise(value) ? this.trackOperation(value) : value;
  }

  convertError(error: unknown): Error {
    const { message, code } = error as { message: string; code?: string };
    return Object.assign(new this.global.Error(message, { cause: error }), { code });
  }

  private trackOperation(operation: Promise<unknown>): Promise<unknown> {
    this.pendingOperations.add(operation);
    return new this.global.Promise((resolve, reject) => {
      operation
        .then((value) => resolve(this.convertValue(value)))
        .catch((error) => reject(this.convertError(error)))
        .finally(() => this.pendingOperations.delete(operation));
    });
  }

  private async waitForOperations(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingOperations);
      await flushMicrotasks();
    } while (this.pendingOperations.size > 0);
  }

  private throwFailures(): void {
    if (this.failures.length > 0) {
      throw new Error([...new Set(this.failures.splice(0))].join('\n\n'));
    }
  }
}
