import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../hooks/useTranslator';
import Heading from './Heading';
import IconButton from './IconButton';

const TitleBar = ({title, onClose, style}) => {
  const t = useTranslator();
  return (
    <View style={[styles.bar, style]}>
      <Heading size={20} style={styles.title}>
        {title}
      </Heading>
      {onClose && (
        <IconButton
          testID="close"
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 10,
  },
  title: {flex: 1},
});

export default TitleBar;
