import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import StatusLine from '../../components/StatusLine';
import {MAX_PAGE_WIDTH} from '../../config/look';
import {storage} from '../../store/createStoredStore';
import {useNotices} from '../../store/noticeStore';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';

const StorageNotice = () => {
  const t = useTranslator();
  const palette = usePalette();
  const {top} = useSafeAreaInsets();
  const notice = useNotices(state =>
    ['damaged', 'unsaved'].find(name => state[name]),
  );
  if (!notice) {
    return null;
  }
  return (
    <View style={[styles.overlay, {top}]}>
      <Card style={[styles.card, {borderColor: palette.chosen}]}>
        <StatusLine role="alert" size={15}>
          {t(`storage.${notice}`)}
        </StatusLine>
        <ButtonRow>
          <Button
            testID="dismiss-notice"
            fill="tile"
            label={t('common.close')}
            onPress={() => useNotices.getState().dismiss(notice)}
          />
          {notice === 'unsaved' && (
            <Button label={t('common.retry')} onPress={storage.retry} />
          )}
        </ButtonRow>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: 8,
    pointerEvents: 'box-none',
  },
  card: {width: '100%', maxWidth: MAX_PAGE_WIDTH, borderWidth: 2},
});

export default StorageNotice;
