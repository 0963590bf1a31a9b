import Card from '../../components/Card';
import {useSettings} from '../../store/settingsStore';
import {useTranslator} from '../../hooks/useTranslator';
import {changeBase} from '../../store/stageStore';
import LanguageSetting from './LanguageSetting';

const Languages = () => {
  const t = useTranslator();
  const baseLang = useSettings(state => state.baseLang);
  const {setUiLang} = useSettings.getState();
  return (
    <Card>
      <LanguageSetting
        name="ui-lang"
        title={t('settings.uiLang')}
        lang={t.lang}
        onPick={setUiLang}
      />
      <LanguageSetting
        name="base-lang"
        title={t('layers.base.title')}
        lang={baseLang}
        onPick={changeBase}
      />
    </Card>
  );
};

export default Languages;
