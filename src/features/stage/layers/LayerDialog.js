import Dialog from '../../../components/Dialog';
import LanguageGrid from '../../../components/LanguageGrid';
import {LANGUAGE_CODES} from '../../../config/languages';
import {useTranslator} from '../../../hooks/useTranslator';
import {layerLimit} from '../../../rules/layers';
import {useIsPro} from '../../../store/entitlementStore';
import {useSettings} from '../../../store/settingsStore';
import {changeBase, useStage} from '../../../store/stageStore';
import LayerMenu from './LayerMenu';
import ProPrompt from './ProPrompt';
import {bringIn} from './stackActions';

/** The languages that a step offers, and what picking one does. */
const pickerOf = ({step, lang}, stack) => {
  const layers = stack.slice(1);
  const unused = LANGUAGE_CODES.filter(code => !stack.includes(code));
  const {replaceLayer} = useSettings.getState();
  switch (step) {
    case 'add':
      return {langs: unused, apply: bringIn};
    case 'makeRoom':
      return {langs: layers, apply: outgoing => replaceLayer(outgoing, lang)};
    case 'base':
      return {langs: LANGUAGE_CODES, chosen: lang, apply: changeBase};
    case 'compare':
      return {langs: layers, chosen: lang, apply: useStage.getState().compare};
    case 'replace':
      return {
        // With all eight on show, replacing trades places with another layer.
        langs: unused.length ? unused : layers.filter(code => code !== lang),
        apply: incoming => replaceLayer(lang, incoming),
      };
    default:
      return undefined;
  }
};

// One Dialog serves every step, since iOS drops a modal that opens while
// another is closing.
const LayerDialog = () => {
  const t = useTranslator();
  const dialog = useStage(state => state.layerDialog);
  const stack = useStage(state => state.stack);
  const isAtLimit = stack.length > layerLimit(useIsPro());
  if (!dialog) {
    return null;
  }

  const {step, lang} = dialog;
  const close = () => useStage.getState().showLayerDialog(null);
  const picker = pickerOf(dialog, stack);
  const grid = picker && (
    <LanguageGrid
      testIDPrefix="pick"
      langs={picker.langs}
      chosen={picker.chosen}
      onPick={picked => {
        close();
        picker.apply(picked);
      }}
    />
  );
  const isLocked = isAtLimit && (step === 'add' || step === 'makeRoom');
  return (
    <Dialog
      title={t(`layers.${step}.title`, {
        language: lang && t.languageTitle(lang),
      })}
      onClose={close}>
      {step === 'menu' && (
        <LayerMenu lang={lang} stack={stack} onDone={close} />
      )}
      {isLocked ? (
        <ProPrompt layer={lang} onLeave={close}>
          {grid}
        </ProPrompt>
      ) : (
        grid
      )}
    </Dialog>
  );
};

export default LayerDialog;
