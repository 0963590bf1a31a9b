import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {FIRST_PHRASE_ID} from '../../../data/catalogue';
import {useTranslator} from '../../../hooks/useTranslator';

const ROOM = 46;

/** Words do not look like buttons, so the opening phrase says that they are. */
const FirstHint = ({phraseId, layout: {rows}}) => {
  const t = useTranslator();
  const hasRoom = rows.length > 1 && rows[0].top >= ROOM;
  return (
    phraseId === FIRST_PHRASE_ID &&
    hasRoom && (
      <View style={styles.hint}>
        <AppText centred size={14} tone="quiet" allowFontScaling={false}>
          {t('stage.hint')}
        </AppText>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 14,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});

export default FirstHint;
