import Dialog from '../../../components/Dialog';
import LanguageGrid from '../../../components/LanguageGrid';
import {LANGUAGE_CODES} from '../../../config/languages';
import {useIsPro} from '../../../store/entitlementStore';
import {layerLimit} from '../../../rules/layers';
import {useSettings} from '../../../store/settingsStore';
import {useTranslator} from '../../../hooks/useTranslator';
import LayerMenu from './LayerMenu';
import LockedPicker from './LockedPicker';

// One Dialog serves every step, since iOS drops a modal that opens while
// another is closing.
const LayerDialog = ({dialog: {kind, lang}, langs, onChange}) => {
  const t = useTranslator();
  const isAtLimit = langs.length > layerLimit(useIsPro());
  const {addLayer, replaceLayer, setBaseLang} = useSettings.getState();
  const close = () => onChange(null);
  const unused = LANGUAGE_CODES.filter(code => !langs.includes(code));

  const picker = (choices, apply, chosen) => (
    <LanguageGrid
      testIDPrefix="pick"
      langs={choices}
      chosen={chosen}
      onPick={picked => {
        close();
        apply(picked);
      }}
    />
  );

  const steps = {
    add: () => [
      t('layers.add'),
      isAtLimit ? (
        <LockedPicker langs={unused} onLeave={close} />
      ) : (
        picker(unused, addLayer)
      ),
    ],
    base: () => [
      t('layers.pickBase'),
      picker(LANGUAGE_CODES, setBaseLang, lang),
    ],
    menu: () => [
      t.languageTitle(lang),
      <LayerMenu
        lang={lang}
        langs={langs}
        onReplace={() => onChange({kind: 'replace', lang})}
        onDone={close}
      />,
    ],
    replace: () => [
      t('layers.replaceTitle', {language: t.languageTitle(lang)}),
      // With all eight on show, replacing trades places with another layer.
      picker(
        unused.length ? unused : langs.slice(1).filter(code => code !== lang),
        picked => replaceLayer(lang, picked),
      ),
    ],
  };
  const [title, content] = steps[kind]();
  return (
    <Dialog title={title} onClose={close}>
      {content}
    </Dialog>
  );
};

export default LayerDialog;
