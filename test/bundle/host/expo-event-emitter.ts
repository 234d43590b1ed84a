import { EventEmitter } from 'node:events';

type Listener = (payload: unknown) => void;

/** The base class of Expo's native modules and shared objects. See expo-modules-core/common/cpp/EventEmitter.cpp. */
export class ExpoEventEmitter {
  private readonly emitter = new EventEmitter().setMaxListeners(Infinity);

  addListener(eventName: string, listener: Listener): { remove(): void } {
    this.emitter.on(eventName, listener);
    return { remove: () => this.removeListener(eventName, listener) };
  }

  removeListener(eventName: string, listener: Listener): void {
    this.emitter.off(eventName, listener);
  }

  removeAllListeners(eventName: string): void {
    this.emitter.removeAllListeners(eventName);
  }

  emit(eventName: string, payload?: unknown): void {
    this.emitter.emit(eventName, payload);
  }
}

/** The base class of each `Class` in the definition of an Expo module. */
export class SharedObject extends ExpoEventEmitter {
  release(): void {}
}

/** Throws for a subclass such as `Buffer`, because Expo identifies a typed array by the name of its constructor. */
export function assertPlainBytes(bytes: Uint8Array | null): void {
  if (bytes !== null && bytes.constructor.name !== 'Uint8Array') {
    throw new TypeError(`Expected a Uint8Array, received a ${bytes.constructor.name}`);
  }
}
