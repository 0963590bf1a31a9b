import {useCallback, useMemo} from 'react';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import Page from '../../components/Page';
import PhraseList from '../../components/PhraseList';
import TitleBar from '../../components/TitleBar';
import {listingOf} from '../../data/catalogue';
import {useFavourites} from '../../store/favouritesStore';
import {useTranslator} from '../../hooks/useTranslator';
import FavouriteRow from './FavouriteRow';
import UndoBar from './UndoBar';
import {useRemoval} from './useRemoval';

const FavouritesScreen = () => {
  const t = useTranslator();
  const favourites = useFavourites(state => state.favourites);
  // A favourite whose phrase is gone stays stored, in case it comes back.
  const phraseIds = useMemo(
    () => [...new Set(favourites.map(each => each.phraseId))].filter(listingOf),
    [favourites],
  );
  const {remove, undo} = useRemoval();
  const renderFavourite = useCallback(
    ({item}) => <FavouriteRow phraseId={item} onRemove={remove} />,
    [remove],
  );
  return (
    <Page aboveTabs>
      <TitleBar title={t('tab.favourites')} />
      <ListCard>
        {phraseIds.length ? (
          <PhraseList
            data={phraseIds}
            keyExtractor={String}
            renderItem={renderFavourite}
          />
        ) : (
          <EmptyState icon="star" message={t('favourites.empty')} />
        )}
      </ListCard>
      {undo && <UndoBar onUndo={undo} />}
    </Page>
  );
};

export default FavouritesScreen;
