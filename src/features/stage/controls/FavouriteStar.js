import IconButton from '../../../components/IconButton';
import {useFavourites} from '../../../store/favouritesStore';
import {useTranslator} from '../../../hooks/useTranslator';

const FavouriteStar = ({phraseId}) => {
  const t = useTranslator();
  const isFavourite = useFavourites(({favourites}) =>
    favourites.some(favourite => favourite.phraseId === phraseId),
  );
  const {add, remove} = useFavourites.getState();
  return (
    <IconButton
      testID="star"
      icon="star"
      label={t(isFavourite ? 'stage.removeFavourite' : 'stage.addFavourite')}
      fillTone={isFavourite && 'chosen'}
      onPress={() => (isFavourite ? remove : add)(phraseId)}
    />
  );
};

export default FavouriteStar;
