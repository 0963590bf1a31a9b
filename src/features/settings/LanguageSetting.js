import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import Icon from '../../components/Icon';
import LanguageGrid from '../../components/LanguageGrid';
import Touchable from '../../components/Touchable';
import {nativeName} from '../../config/languages';

const LanguageSetting = ({name, title, lang, onPick}) => {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Touchable testID={`change-${name}`} onPress={() => setOpen(true)}>
        <View style={styles.text}>
          <AppText bold size={18}>
            {title}
          </AppText>
          <AppText tone="quiet" lang={lang}>
            {nativeName(lang)}
          </AppText>
        </View>
        <Icon name="right" size={20} tone="quiet" />
      </Touchable>
      {isOpen && (
        <Dialog title={title} onClose={close}>
          <LanguageGrid
            testIDPrefix={name}
            chosen={lang}
            onPick={picked => {
              close();
              onPick(picked);
            }}
          />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  text: {flex: 1},
});

export default LanguageSetting;
