import AsyncStorage from '@react-native-async-storage/async-storage';
import {FORMAT_VERSION, salvage} from './salvage';

const PREFIX = 'sentence-map:';
const SET_ASIDE = 'damaged:';

export const keyOf = name => PREFIX + name;

/** `attempts` for `attempts`, `attempts:…` and `damaged:attempts:…` alike. */
export const familyOf = name => name.replace(SET_ASIDE, '').split(':')[0];

export const writeRecord = async (name, state) => {
  const text = JSON.stringify({state, version: FORMAT_VERSION});
  await AsyncStorage.setItem(keyOf(name), text);
  return text;
};

export const removeFamilies = async families => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(
      key =>
        key.startsWith(PREFIX) &&
        families.includes(familyOf(key.slice(PREFIX.length))),
    ),
  );
};

/** One stored value, whose damaged text is copied before it is replaced. */
export const openRecord = (name, fields) => {
  let lastText;
  let needsCopy = false;
  return {
    isDamaged: () => needsCopy,

    /** The sound state, or null if the text is as this record last saw it. */
    readIfChanged: async () => {
      const text = await AsyncStorage.getItem(keyOf(name));
      if (text === lastText) {
        return null;
      }
      const {state, damaged} =
        text === null ? {state: {}, damaged: false} : salvage(text, fields);
      lastText = text;
      needsCopy = damaged;
      return state;
    },

    write: async state => {
      if (needsCopy) {
        const copyName = `${SET_ASIDE}${name}:${Date.now()}`;
        await AsyncStorage.setItem(keyOf(copyName), lastText);
        needsCopy = false;
      }
      lastText = await writeRecord(name, state);
    },
  };
};
