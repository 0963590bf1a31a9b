import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import OptionTile from '../../components/OptionTile';
import {THEME_MODES, useSettings} from '../../store/settingsStore';
import {useTranslator} from '../../hooks/useTranslator';

const Appearance = () => {
  const t = useTranslator();
  const themeMode = useSettings(state => state.themeMode);
  const {setThemeMode} = useSettings.getState();
  return (
    <Card>
      <Heading>{t('settings.theme')}</Heading>
      <ButtonRow>
        {THEME_MODES.map(mode => (
          <OptionTile
            key={mode}
            testID={`theme-mode-${mode}`}
            label={t(`settings.${mode}`)}
            chosen={mode === themeMode}
            onPress={() => setThemeMode(mode)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
};

export default Appearance;
