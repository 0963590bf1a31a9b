import {useCallback, useState} from 'react';
import {useClearOnLeave} from '../../hooks/useClearOnLeave';
import {useFavourites} from '../../store/favouritesStore';

/** `remove`, and an `undo` of the last removal until the user leaves the list. */
export const useRemoval = () => {
  const [removed, setRemoved] = useState(null);
  useClearOnLeave(setRemoved);

  const remove = useCallback(phraseId => {
    const {favourites} = useFavourites.getState();
    const index = favourites.findIndex(each => each.phraseId === phraseId);
    if (index >= 0) {
      setRemoved({favourite: favourites[index], index});
      useFavourites.getState().remove(phraseId);
    }
  }, []);

  const undo = () => {
    useFavourites.getState().insert(removed.favourite, removed.index);
    setRemoved(null);
  };

  return {remove, undo: removed && undo};
};
