import type { Device } from './device';
import { ExpoEventEmitter } from './expo-event-emitter';
import { JsRuntime } from './js-runtime';

export type NativeFunction = (...args: never[]) => unknown;

/** The constants, functions and classes of a native module, by name. */
type Members = Record<string, unknown>;

export interface LaunchOptions {
  /** The link that launches the app. */
  url?: string;
  /** Launches without a screen, as the system does for background work. */
  isHeadless?: boolean;
}

/** Names that the language and the libraries read from any object to find out what it is. */
const REFLECTION_NAME_PATTERN = /^(then$|toJSON$|\$\$|_)/;

/** Returns synchronous functions with the given `names`, for calls whose effect is outside the host's model. */
export function createNoOps(...names: string[]): Members {
  return Object.fromEntries(names.map((name) => [name, () => undefined]));
}

/** Like `createNoOps`, for functions that return a promise. */
export function createAsyncNoOps(...names: string[]): Members {
  return Object.fromEntries(names.map((name) => [name, async () => undefined]));
}

/** The native side of one launch. Each file in `modules/` defines the native modules of one library on it. */
export class NativeHost {
  readonly runtime: JsRuntime;
  /** Every call of a native function. `name` has the form `ExpoHaptics.impactAsync` or `NativeDatabase.execSync`. */
  readonly calls: { name: string; args: unknown[] }[] = [];
  /** Functions that run instead of the host's, by the same names. */
  readonly replacements = new Map<string, NativeFunction>();
  /** Run when the process of the app ends. */
  readonly exitListeners: (() => void)[] = [];
  /** The link that the app received last, at its launch or later. */
  lastUrl: string | null;
  /** A null value marks a module that the release build lacks. */
  private readonly modules = new Map<string, { kind: 'turbo' | 'expo'; exports: Members } | null>();

  constructor(
    readonly device: Device,
    readonly launchOptions: LaunchOptions,
  ) {
    this.runtime = new JsRuntime(device.launchTime);
    this.lastUrl = launchOptions.url ?? null;
  }

  /** Returns the arguments of each call of the native function `functionName`. */
  listCalls(functionName: string): unknown[][] {
    return this.calls.filter(({ name }) => name === functionName).map(({ args }) => args);
  }

  /** Returns the name of each call that matches `pattern`, in the order of the calls. */
  listCallNames(pattern: RegExp): string[] {
    return this.calls.map(({ name }) => name).filter((name) => pattern.test(name));
  }

  defineGlobals(globals: Members): void {
    Object.assign(this.runtime.global, globals);
  }

  /** Defines a React Native module. With `platform`, the other platform lacks it. */
  defineTurboModule(name: string, members: Members, platform = this.device.platform): void {
    const exports = this.createObject(name, { ...createNoOps('addListener', 'removeListeners'), ...members });
    this.modules.set(name, platform === this.device.platform ? { kind: 'turbo', exports } : null);
  }

  /** Defines an Expo module. With `platform`, the other platform lacks it. */
  defineExpoModule(name: string, members: Members, platform = this.device.platform): void {
    const exports = this.createObject(name, { __expo_module_name__: name, ...members }, new ExpoEventEmitter());
    this.modules.set(name, platform === this.device.platform ? { kind: 'expo', exports } : null);
  }

  /** Declares optional modules that a library looks for and that a release build lacks. */
  defineAbsentModules(...names: string[]): void {
    names.forEach((name) => this.modules.set(name, null));
  }

  /** Returns the object in which the bundle looks up the modules of `kind`. An unknown module has no known function. */
  createModuleRegistry(kind: 'turbo' | 'expo'): Members {
    const getModule = (name: string): Members | undefined => {
      const module = this.modules.get(name);
      if (module === undefined) {
        return this.createObject(name, {});
      }
      return module?.kind === kind ? module.exports : undefined;
    };
    return new Proxy({}, { get: (_target, name) => (isMemberName(name) ? getModule(name) : undefined) });
  }

  /** Returns `target` as the native object `name`: it has `members`, and a call of any other function is a failure. */
  createObject(name: string, members: Members, target: object = {}): Members {
    Object.assign(target, members);
    this.wrapFunctions(name, target);
    return this.guardUnknownFunctions(name, target) as Members;
  }

  /** Like `createObject`, for the instances of `NativeClass`. The class is changed, so define it for each host. */
  createClass<Class extends abstract new (...args: never[]) => object>(NativeClass: Class): Class {
    const { name, prototype } = NativeClass;
    this.wrapFunctions(name, prototype);
    Object.setPrototypeOf(prototype, this.guardUnknownFunctions(name, Object.create(Object.getPrototypeOf(prototype))));
    return NativeClass;
  }

  /** Emits the event of a React Native module. */
  emitDeviceEvent(eventName: string, payload?: unknown): void {
    this.runtime.scheduleTask(() => this.runtime.global.__rctDeviceEventEmitter.emit(eventName, payload));
  }

  emitExpoEvent(moduleName: string, eventName: string, payload?: unknown): void {
    const module = this.modules.get(moduleName)?.exports;
    if (!(module instanceof ExpoEventEmitter)) {
      throw new Error(`${moduleName} is not an Expo module on ${this.device.platform}`);
    }
    this.runtime.scheduleTask(() => module.emit(eventName, payload));
  }

  /** Wraps each function of `owner` with `wrapFunction`. A capitalized member is a class. */
  private wrapFunctions(ownerName: string, owner: object): void {
    for (const [key, { value }] of Object.entries(Object.getOwnPropertyDescriptors(owner))) {
      if (typeof value === 'function' && key !== 'constructor' && !/^[A-Z]/.test(key)) {
        Object.assign(owner, { [key]: this.wrapFunction(`${ownerName}.${key}`, value) });
      }
    }
  }

  /** Returns a function that records its call, runs `implementation` or its replacement, and converts the outcome. */
  private wrapFunction(name: string, implementation: NativeFunction): NativeFunction {
    const { calls, replacements, runtime } = this;
    return function (this: unknown, ...args) {
      calls.push({ name, args });
      try {
        return runtime.convertValue((replacements.get(name) ?? implementation).apply(this, args));
      } catch (error) {
        throw runtime.convertError(error);
      }
    };
  }

  private guardUnknownFunctions(ownerName: string, owner: object): object {
    return new Proxy(owner, {
      get: (target, key, receiver) =>
        key in target || !isMemberName(key)
          ? Reflect.get(target, key, receiver)
          : () => this.runtime.reportFailure(`${ownerName}.${key} is not defined in test/bundle/host/modules`),
    });
  }
}

function isMemberName(key: string | symbol): key is string {
  return typeof key === 'string' && !REFLECTION_NAME_PATTERN.test(key);
}
