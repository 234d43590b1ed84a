const WRITE_METHOD_NAMES = {
  fileSystem: ['writeFile', 'moveFile', 'deleteFile', 'deleteDirectory'],
  keyValueStore: ['setItem'],
  secureStore: ['setSecret', 'deleteSecret'],
  zipArchiver: ['createZip', 'extractFiles'],
};

/**
 * Returns a copy of `services` in which `failureCount` writes fail for lack of space, once `startFailing` has been
 * called and `successCount` writes have succeeded. With `Infinity`, the stored data is that of a killed process.
 */
export function injectStorageFault(services) {
  const fault = { successCount: Infinity, failureCount: 0, hasOccurred: false };

  function runWrite(write) {
    if (fault.successCount-- <= 0 && fault.failureCount-- > 0) {
      fault.hasOccurred = true;
      throw new Error('ENOSPC: no space left on device');
    }
    return write();
  }

  const faultyServices = { ...services };
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHOD_NAMES)) {
    const service = services[serviceName];
    faultyServices[serviceName] = Object.create(service);
    for (const methodName of methodNames) {
      const callMethod = (...parameters) => runWrite(() => service[methodName](...parameters));
      faultyServices[serviceName][methodName] =
        serviceName === 'keyValueStore' ? callMethod : async (...parameters) => callMethod(...parameters);
    }
  }
  return {
    services: faultyServices,
    startFailing: ({ successCount, failureCount }) => Object.assign(fault, { successCount, failureCount }),
    hasFailed: () => fault.hasOccurred,
  };
}
