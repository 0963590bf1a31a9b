import Card from '../../components/Card';
import {useSettings} from '../../store/settingsStore';
import {useTranslator} from '../../hooks/useTranslator';
import LanguageSetting from './LanguageSetting';

const Languages = () => {
  const t = useTranslator();
  const baseLang = useSettings(state => state.baseLang);
  const {setUiLang, setBaseLang} = useSettings.getState();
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
        title={t('layers.pickBase')}
        lang={baseLang}
        onPick={setBaseLang}
      />
    </Card>
  );
};

export default Languages;
