import {memo} from 'react';
import IconButton from '../../components/IconButton';
import {useSettings} from '../../store/settingsStore';
import {useTranslator} from '../../store/useTranslator';

const GlossSwitch = () => {
  const t = useTranslator();
  const isOn = useSettings(state => state.showGlosses);
  const toggle = useSettings(state => state.toggleGlosses);
  return (
    <IconButton
      testID="gloss-switch"
      role="switch"
      aria-checked={isOn}
      icon="glosses"
      label={t('stage.glosses')}
      fill={isOn && 'chosen'}
      tone={isOn ? 'onAccent' : 'text'}
      onPress={toggle}
    />
  );
};

export default memo(GlossSwitch);
