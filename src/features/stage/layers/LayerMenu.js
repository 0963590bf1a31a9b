import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import {useTranslator} from '../../../hooks/useTranslator';
import {useSettings} from '../../../store/settingsStore';
import {useStage} from '../../../store/stageStore';
import {untangleLayers} from './stackActions';

const LayerMenu = ({lang, stack: [baseLang, ...layers], onDone}) => {
  const t = useTranslator();
  const {moveLayer, removeLayer, replaceLayer} = useSettings.getState();
  const {compare, showLayerDialog} = useStage.getState();
  const index = layers.indexOf(lang);
  const isAlone = layers.length === 1;
  const choices = [
    {
      name: 'compare',
      testID: 'compare',
      disabled: isAlone,
      apply: () => compare(lang),
    },
    {name: 'replace', apply: () => showLayerDialog({step: 'replace', lang})},
    {name: 'swap', apply: () => replaceLayer(lang, baseLang)},
    {
      name: 'moveUp',
      icon: 'up',
      disabled: index === 0,
      apply: () => moveLayer(lang, index - 1),
    },
    {
      name: 'moveDown',
      icon: 'down',
      disabled: index === layers.length - 1,
      apply: () => moveLayer(lang, index + 1),
    },
    {
      name: 'untangle',
      testID: 'untangle',
      disabled: isAlone,
      apply: untangleLayers,
    },
    {
      name: 'remove',
      icon: 'close',
      tone: 'wrong',
      apply: () => removeLayer(lang),
    },
  ];
  return choices.map(({name, testID, icon, tone, disabled, apply}) => (
    <Button
      key={name}
      testID={testID ?? `layer-${name}`}
      label={t(`layers.${name}`)}
      icon={icon ?? name}
      fill="tile"
      tone={tone}
      disabled={disabled}
      style={styles.choice}
      onPress={() => {
        onDone();
        apply();
      }}
    />
  ));
};

const styles = StyleSheet.create({
  choice: {justifyContent: 'flex-start', gap: 12},
});

export default LayerMenu;
