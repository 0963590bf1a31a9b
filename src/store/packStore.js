import {create} from 'zustand';

/** For each pack's key: its `loading`, then its `value` or that it `hasFailed`. */
export const usePacks = create(() => ({}));

const settle = (key, state) => {
  usePacks.setState({[key]: state});
  return state;
};

const fetchPack = async ({key, load, needs}) => {
  try {
    const [value, needed] = await Promise.all([
      load(),
      needs && loadPack(needs),
    ]);
    return settle(key, needed?.hasFailed ? needed : {value});
  } catch {
    return settle(key, {hasFailed: true});
  }
};

/** Loads a pack unless it is in or on its way. A failed one is tried again. */
export const loadPack = pack => {
  const known = usePacks.getState()[pack.key];
  if (known && !known.hasFailed) {
    return known.loading ?? known;
  }
  return settle(pack.key, {loading: fetchPack(pack)}).loading;
};
