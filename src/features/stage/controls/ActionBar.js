import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import {RADIUS} from '../../../config/look';
import {CARD_MARGIN} from '../../../config/stageMetrics';
import {useStage} from '../../../store/stageStore';
import {useTranslator} from '../../../hooks/useTranslator';
import {ACTION_BAR_HEIGHT} from '../controlSizes';
import {stepPhrase} from './stepPhrase';

// Three labels and two arrows share one line.
const MAX_LABEL_SCALE = 1.1;

const ROUTES = {note: 'Note', practice: 'Practice', share: 'Share'};

/** `stacked` puts the arrows on a line of their own, for a narrow side panel. */
const ActionBar = ({stacked, hasScene}) => {
  const t = useTranslator();
  const navigation = useNavigation();

  const arrow = (name, icon, direction) => (
    <IconButton
      repeatable
      testID={name}
      icon={icon}
      label={t(`stage.${name}`)}
      fill="card"
      style={stacked && styles.action}
      onPress={() => stepPhrase(direction)}
    />
  );

  const previous = arrow('previous', 'left', -1);
  const next = arrow('next', 'right', 1);
  const actions = Object.entries(ROUTES).map(([name, route]) => (
    <Touchable
      key={name}
      testID={`open-${name}`}
      fill="card"
      disabled={!hasScene}
      style={styles.action}
      onPress={() => {
        // Share draws the picture as it is, isolation and all.
        if (route !== 'Share') {
          useStage.getState().clearPick();
        }
        navigation.navigate(route);
      }}>
      <AppText
        bold
        size={15}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {t(`stage.${name}`)}
      </AppText>
    </Touchable>
  ));

  return stacked ? (
    <>
      <View style={styles.bar}>{actions}</View>
      <View style={styles.bar}>
        {previous}
        {next}
      </View>
    </>
  ) : (
    <View style={styles.bar}>
      {previous}
      {actions}
      {next}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: ACTION_BAR_HEIGHT,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: CARD_MARGIN,
    paddingVertical: 7,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 4,
    borderRadius: RADIUS.button,
  },
});

export default memo(ActionBar);
