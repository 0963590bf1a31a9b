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
import {ACTION_BAR_HEIGHT, MAX_CONTROL_SCALE} from '../controlSizes';
import {stepPhrase} from './stepPhrase';

const ROUTES = {note: 'Note', practice: 'Practice', share: 'Share'};

/** `stacked` puts the arrows on a line of their own, for a narrow side panel. */
const ActionBar = ({stacked}) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const showsTile = useStage(state => Boolean(state.proTile));

  const arrow = (name, icon, direction) => (
    <IconButton
      testID={name}
      icon={icon}
      label={t(`stage.${name}`)}
      fill="accent"
      tone="onAccent"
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
      disabled={showsTile}
      style={styles.action}
      onPress={() => {
        useStage.getState().clearIsolation();
        navigation.navigate(route);
      }}>
      <AppText
        bold
        size={15}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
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
    paddingHorizontal: CARD_MARGIN + 2,
    paddingBottom: 8,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 4,
    borderRadius: RADIUS.button,
  },
});

export default memo(ActionBar);
