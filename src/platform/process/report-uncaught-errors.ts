interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
}

/** Calls `listener` for each uncaught exception, before React Native handles it, and for each unhandled rejection. */
export function reportUncaughtErrors(listener: (error: unknown) => void): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    defaultHandler(error, isFatal);
  });
  // Hermes has one tracker. React Native uses it in development only, where it shows the rejection on screen.
  if (!__DEV__) {
    (globalThis as { HermesInternal?: HermesRuntime }).HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => listener(error),
    });
  }
}
