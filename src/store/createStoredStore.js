import {create} from 'zustand';
import {shallow} from 'zustand/shallow';
import {familyOf, openRecord} from '../services/storage/records';
import {watchOtherTabs} from '../services/storage/watchOtherTabs';
import {useNotices} from './noticeStore';
import {writeQueue} from './writeQueue';

const applyChange = (state, change) => ({
  ...state,
  ...(typeof change === 'function' ? change(state) : change),
});

const pick = (state, names) =>
  Object.fromEntries(names.map(name => [name, state[name]]));

const isAlike = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * A store whose `fields`, each a schema, are kept on the device. `revive` may
 * tidy what was read. Each browser tab keeps its own value of `perTab` fields.
 *
 * A change shows at once, and is then made again to what storage holds by that
 * time, so that two tabs never undo each other. An updater given to `set` must
 * therefore be pure.
 */
export const createStoredStore = (
  {name, fields, revive, perTab = []},
  definition,
) => {
  const names = Object.keys(fields);
  const record = openRecord(name, fields);
  let stored = null;
  let unsaved = [];
  let mayWrite = false;

  const store = create((_set, get) => definition(change, get));
  const defaults = store.getInitialState();
  const withChanges = changes =>
    changes.reduce(applyChange, {...defaults, ...stored});

  const read = async () => {
    const found = await record.readIfChanged();
    if (!found) {
      return;
    }
    if (record.isDamaged()) {
      useNotices.getState().reportDamage(familyOf(name));
    }
    stored = {...found, ...revive?.({...defaults, ...found})};
    const [shown, latest] = [store.getState(), withChanges(unsaved)];
    const outdated = names.filter(
      field =>
        !(mayWrite && perTab.includes(field)) &&
        !isAlike(shown[field], latest[field]),
    );
    if (outdated.length) {
      store.setState(pick(latest, outdated));
    }
  };

  const write = async () => {
    // A later change may depend on a write that is behind this one in the queue.
    const changes = [...unsaved];
    await read();
    const state = {...stored, ...pick(withChanges(changes), names)};
    await record.write(state);
    stored = state;
    unsaved = unsaved.slice(changes.length);
  };

  const writeIfDue = () => {
    if (mayWrite && (unsaved.length || record.isDamaged())) {
      writeQueue.add(name, write);
    }
  };

  function change(update) {
    const next = applyChange(store.getState(), update);
    if (!shallow(next, store.getState())) {
      unsaved.push(update);
      writeIfDue();
      store.setState(next);
    }
  }

  // If this read fails, so does the next write, which tells the user.
  const refresh = () => writeQueue.inTurn(read).then(writeIfDue, () => {});

  store.storage = {
    read,
    refresh,
    startWriting: () => {
      if (!mayWrite) {
        mayWrite = true;
        watchOtherTabs(name, refresh);
        writeIfDue();
      }
    },
    clear: () => {
      unsaved = [];
      change(pick(defaults, names));
    },
  };
  return store;
};
