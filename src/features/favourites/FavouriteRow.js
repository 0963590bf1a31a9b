import {StyleSheet} from 'react-native';
import IconButton from '../../components/IconButton';
import PhraseRow from '../../components/PhraseRow';
import {useTranslator} from '../../hooks/useTranslator';
import SwipeAway from './SwipeAway';

const FavouriteRow = ({phraseId, onRemove}) => {
  const t = useTranslator();
  const remove = () => onRemove(phraseId);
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
