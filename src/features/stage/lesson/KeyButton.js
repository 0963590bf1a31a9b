import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Dialog from '../../../components/Dialog';
import IconButton from '../../../components/IconButton';
import {useTranslator} from '../../../hooks/useTranslator';
import KeyDrawing, {KEY_SIGNS} from './KeyDrawing';

/** Opens the key to the picture's signs. */
const KeyButton = () => {
  const t = useTranslator();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        testID="open-key"
        icon="help"
        label={t('key.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('key.title')} onClose={() => setOpen(false)}>
          {KEY_SIGNS.map(sign => (
            <View key={sign} style={styles.entry}>
              <KeyDrawing sign={sign} />
              <AppText size={14} style={styles.text}>
                {t(`key.${sign}`)}
              </AppText>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 2,
  },
  text: {flex: 1},
});

export default memo(KeyButton);
