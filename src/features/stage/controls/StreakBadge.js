import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {useStreakLength} from '../../../store/streakStore';
import {usePalette} from '../../../hooks/usePalette';
import {useTranslator} from '../../../hooks/useTranslator';
import {MAX_CONTROL_SCALE} from '../controlSizes';

const StreakBadge = () => {
  const t = useTranslator();
  const palette = usePalette();
  const count = useStreakLength();
  return (
    <View
      testID="streak"
      accessible
      role="img"
      aria-label={t('stage.streak', {count})}
      style={[styles.badge, {backgroundColor: palette.card}]}>
      <Icon name="flame" size={17} fillTone="chosen" />
      <AppText bold size={14} maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
        {count}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginHorizontal: 4,
    paddingLeft: 8,
    paddingRight: 11,
    borderRadius: 15,
  },
});

export default memo(StreakBadge);
