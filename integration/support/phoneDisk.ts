/** A phone's storage. It outlives the app's process, and its MMKV stores can roll back. */
export function createPhoneDisk() {
  const values = new Map();
  let undoLog = [];

  function writeValue(key, value) {
    if (value === undefined) {
      values.delete(key);
    } else {
      values.set(key, value);
    }
  }

  return {
    values,
    /** Returns the backing map of one process. The process dies when its write budget runs out. */
    openBackingMap(appProcess) {
      undoLog = [];
      function writeIfAlive(key, value) {
        if (appProcess.remainingWriteCount === 0) {
          appProcess.isAlive = false;
        }
        if (appProcess.isAlive) {
          appProcess.remainingWriteCount -= 1;
          undoLog.unshift({key, previousValue: values.get(key)});
          writeValue(key, value);
        }
      }
      return {
        get: key => values.get(key),
        keys: () => values.keys(),
        set: writeIfAlive,
        delete: writeIfAlive,
      };
    },
    /** Undoes the last writes to the `outbox` or `cache` stores, as a power cut can. */
    rollBackStore(storeName, writeCount) {
      undoLog
        .filter(({key}) => key.startsWith(`store/${storeName}.`))
        .slice(0, writeCount)
        .forEach(({key, previousValue}) => writeValue(key, previousValue));
    },
  };
}
