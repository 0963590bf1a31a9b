import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {RADIUS} from '../../config/look';
import {inLanguage} from '../../strings/translator';
import {useIsPro} from '../../store/entitlementStore';
import {isLocked} from '../../rules/phraseAccess';
import {useTranslator} from '../../hooks/useTranslator';

const ThemeRow = ({theme, isOpen, onPress}) => {
  const t = useTranslator();
  const isPro = useIsPro();
  const name = inLanguage(theme.names, t.lang);
  const total = theme.phraseIds.length;
  const unlocked = theme.phraseIds.filter(id => !isLocked(id, isPro)).length;
  return (
    <Touchable
      testID={`theme-${theme.id}`}
      aria-label={t('library.unlocked', {theme: name, unlocked, total})}
      aria-expanded={isOpen}
      fill={isOpen && 'tile'}
      style={styles.row}
      onPress={onPress}>
      <AppText bold size={18} style={styles.name}>
        {name}
      </AppText>
      <AppText size={14} tone="quiet">{`${unlocked}/${total}`}</AppText>
      <Icon name={isOpen ? 'up' : 'down'} size={20} tone="quiet" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    gap: 8,
    marginHorizontal: 8,
    marginVertical: 1,
    paddingHorizontal: 10,
    borderRadius: RADIUS.tile,
  },
  name: {flex: 1},
});

export default ThemeRow;
