import AsyncStorage from '@react-native-async-storage/async-storage';
import {FORMAT_VERSION, salvage} from './salvage';

const PREFIX = 'sentence-map:';

/**
 * The one door to the device's storage. `report` hears `damaged` when stored
 * text was set aside, `unsaved` when a write fails and `saved` once all is in.
 */
export const createGuardedStorage = report => {
  // Changes wait here, oldest first, and leave only once they are stored. A
  // failure stops the line, so nothing overtakes a write that it depends on.
  const waiting = new Map();
  let flushing = Promise.resolve();

  const flush = async () => {
    try {
      for (const [name, change] of waiting) {
        await change();
        if (waiting.get(name) === change) {
          waiting.delete(name);
        }
      }
      report('saved');
    } catch {
      report('unsaved');
    }
  };

  const retry = () => (flushing = flushing.then(flush));

  const enqueue = (name, change) => {
    waiting.delete(name);
    waiting.set(name, change);
    return retry();
  };

  const writeText = (name, toText) =>
    enqueue(name, () => AsyncStorage.setItem(PREFIX + name, toText()));

  const write = (name, state) =>
    writeText(name, () => JSON.stringify({state, version: FORMAT_VERSION}));

  const read = async (name, fields) => {
    const text = await AsyncStorage.getItem(PREFIX + name);
    if (text === null) {
      return {};
    }
    const {state, damaged} = salvage(text, fields);
    if (damaged) {
      writeText(`damaged:${name}:${Date.now()}`, () => text);
      write(name, state);
      report('damaged');
    }
    return state;
  };

  const removeGroup = group =>
    enqueue(group, async () => {
      const keys = await AsyncStorage.getAllKeys();
      await Promise.all(
        keys
          .filter(key => key.startsWith(PREFIX + group))
          .map(key => AsyncStorage.removeItem(key)),
      );
    });

  return {read, write, removeGroup, retry};
};
