import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import StatusLine from '../../components/StatusLine';
import {MAX_PAGE_WIDTH, RADIUS} from '../../config/look';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';
import {useNotices} from '../../store/noticeStore';
import {writeQueue} from '../../store/writeQueue';

const damageReport = (t, parts) => {
  const names = t.list(parts.map(part => t(`part.${part}`)));
  const report = t('notice.damaged', {parts: names});
  return parts.includes('entitlement')
    ? `${report}\n${t('notice.restorePro')}`
    : report;
};

/** The oldest notice. It moves the screens down, and so covers nothing. */
const Notice = () => {
  const t = useTranslator();
  const palette = usePalette();
  const {top, left, right} = useSafeAreaInsets();
  const {notices, damagedParts, dismiss} = useNotices();
  const [notice] = notices;
  if (!notice) {
    return null;
  }
  const ground = {
    backgroundColor: palette.page,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    // A screen's own room for the status bar slides under the notice.
    marginBottom: -top,
  };
  return (
    <View testID="notice" style={[styles.strip, ground]}>
      <Card flush style={[styles.card, {borderColor: palette.chosen}]}>
        <ScrollView contentContainerStyle={styles.content}>
          <StatusLine role="alert" size={14} centred={false}>
            {notice === 'damaged'
              ? damageReport(t, damagedParts)
              : t(`notice.${notice}`)}
          </StatusLine>
          {notice === 'unsaved' && (
            <Button
              testID="retry-save"
              label={t('common.retry')}
              onPress={writeQueue.retry}
            />
          )}
        </ScrollView>
        <IconButton
          key={notice}
          testID="dismiss-notice"
          icon="close"
          label={t('common.close')}
          style={styles.close}
          onPress={() => dismiss(notice)}
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {zIndex: 1, maxHeight: '40%', alignItems: 'center'},
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    width: '96%',
    maxWidth: MAX_PAGE_WIDTH,
    marginTop: 8,
    borderWidth: 2,
    borderRadius: RADIUS.tile,
  },
  content: {gap: 8, paddingVertical: 12, paddingLeft: 16},
  close: {alignSelf: 'flex-start'},
});

export default Notice;
