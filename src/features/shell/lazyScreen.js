import {usePack} from '../../hooks/usePack';
import {useOpenTheme} from '../../hooks/useScene';
import {RULE_INDEX} from '../../services/packs';
import {loadPack} from '../../store/packStore';
import PendingPage from './PendingPage';

// Each screen waits this long after the one before, so that taps get their turn.
const PAUSE_MS = 120;

const laterPacks = [RULE_INDEX];

// React.lazy would hold every first opening back by its 300 ms of Suspense.
export const lazyScreen = (name, importFeature) => {
  const pack = {key: name, load: async () => (await importFeature())[name]};
  laterPacks.push(pack);
  return function LazyScreen(props) {
    const {value: Screen, hasFailed, retry} = usePack(pack);
    return Screen ? (
      <Screen {...props} />
    ) : (
      <PendingPage hasFailed={hasFailed} onRetry={retry} />
    );
  };
};

/** Holds a screen back while the open phrase's theme is not in. */
export const needingPhrase = Screen =>
  function PhraseScreen(props) {
    const {value, hasFailed, retry} = useOpenTheme();
    return value ? (
      <Screen {...props} />
    ) : (
      <PendingPage hasFailed={hasFailed} onRetry={retry} />
    );
  };

/** Loads what the launch left out, one by one, until the returned function is called. */
export const preloadTheRest = () => {
  const timers = laterPacks.map((pack, turn) =>
    setTimeout(loadPack, (turn + 2) * PAUSE_MS, pack),
  );
  return () => timers.forEach(clearTimeout);
};
