import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import {useSettings} from '../../../store/settingsStore';
import {useTranslator} from '../../../hooks/useTranslator';

const LayerMenu = ({lang, langs: [baseLang, ...layers], onReplace, onDone}) => {
  const t = useTranslator();
  const {moveLayer, removeLayer, replaceLayer} = useSettings.getState();
  const index = layers.indexOf(lang);
  const finishing = change => () => {
    onDone();
    change();
  };
  const choices = [
    {name: 'replace', icon: 'replace', onPress: onReplace},
    {
      name: 'swap',
      icon: 'swap',
      onPress: finishing(() => replaceLayer(lang, baseLang)),
    },
    {
      name: 'moveUp',
      icon: 'up',
      disabled: index === 0,
      onPress: finishing(() => moveLayer(lang, index - 1)),
    },
    {
      name: 'moveDown',
      icon: 'down',
      disabled: index === layers.length - 1,
      onPress: finishing(() => moveLayer(lang, index + 1)),
    },
    {
      name: 'remove',
      icon: 'close',
      tone: 'wrong',
      onPress: finishing(() => removeLayer(lang)),
    },
  ];
  return choices.map(({name, ...choice}) => (
    <Button
      key={name}
      testID={`layer-${name}`}
      label={t(`layers.${name}`)}
      fill="tile"
      style={styles.choice}
      {...choice}
    />
  ));
};

const styles = StyleSheet.create({
  choice: {justifyContent: 'flex-start', gap: 12},
});

export default LayerMenu;
