/**
 * Lets one task at a time at the device's storage. `onFlushed` hears the error
 * that stopped the writes, or null once all of them are in.
 */
export const createWriteQueue = onFlushed => {
  // Writes wait here, oldest first, and leave only once they are stored. A
  // failure stops the line, so nothing overtakes a write that it depends on.
  const waiting = new Map();
  let lastTask = Promise.resolve();

  const inTurn = task => {
    const outcome = lastTask.then(task);
    lastTask = outcome.catch(() => {});
    return outcome;
  };

  const flush = async () => {
    for (const [name, entry] of waiting) {
      await entry.write();
      if (waiting.get(name) === entry) {
        waiting.delete(name);
      }
    }
  };

  const retry = () => inTurn(flush).then(() => onFlushed(null), onFlushed);

  /** Takes the place of any write of that name which is still waiting. */
  const add = (name, write) => {
    waiting.delete(name);
    waiting.set(name, {write});
    retry();
  };

  const drop = isUnwanted =>
    [...waiting.keys()]
      .filter(isUnwanted)
      .forEach(name => waiting.delete(name));

  return {inTurn, add, drop, retry};
};
