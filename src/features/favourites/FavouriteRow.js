import {StyleSheet} from 'react-native';
import IconButton from '../../components/IconButton';
import PhraseRow from '../../components/PhraseRow';
import {useFavourites} from '../../store/favouritesStore';
import {useTranslator} from '../../hooks/useTranslator';
import SwipeAway from './SwipeAway';

const FavouriteRow = ({phraseId}) => {
  const t = useTranslator();
  const remove = () => useFavourites.getState().remove(phraseId);
  return (
    <SwipeAway id={phraseId} onSwiped={remove}>
      <PhraseRow phraseId={phraseId} style={styles.phrase} />
      <IconButton
        testID={`unstar-${phraseId}`}
        icon="star"
        fillTone="chosen"
        label={t('stage.removeFavourite')}
        style={styles.star}
        onPress={remove}
      />
    </SwipeAway>
  );
};

const styles = StyleSheet.create({
  phrase: {flex: 1, paddingRight: 4},
  star: {marginRight: 8},
});

export default FavouriteRow;
