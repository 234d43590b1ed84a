const cleanupFunctions = [];

afterEach(async () => {
  for (const runCleanup of cleanupFunctions.splice(0).reverse()) {
    await runCleanup();
  }
});

/** Runs `runCleanup` after the current test. The function registered last runs first. */
export function registerCleanup(runCleanup) {
  cleanupFunctions.push(runCleanup);
}
