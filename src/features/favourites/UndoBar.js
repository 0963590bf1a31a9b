import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import StatusLine from '../../components/StatusLine';
import {CARD_MARGIN} from '../../config/stageMetrics';
import {useTranslator} from '../../hooks/useTranslator';

const UndoBar = ({onUndo}) => {
  const t = useTranslator();
  return (
    <Card flush style={styles.bar}>
      <StatusLine size={14} centred={false} style={styles.message}>
        {t('favourites.removed')}
      </StatusLine>
      <Button testID="undo" label={t('common.undo')} onPress={onUndo} />
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    margin: CARD_MARGIN,
    marginTop: 0,
    paddingVertical: 8,
    paddingLeft: 18,
    paddingRight: 12,
  },
  message: {flex: 1},
});

export default UndoBar;
