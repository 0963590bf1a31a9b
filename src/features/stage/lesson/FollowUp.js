import {LISTINGS, listingOf} from '../../../data/catalogue';
import {usePack} from '../../../hooks/usePack';
import {useTranslator} from '../../../hooks/useTranslator';
import {anotherLike} from '../../../lessons/anotherLike';
import {pickRule} from '../../../lessons/isolation';
import {isLocked} from '../../../rules/phraseAccess';
import {RULE_INDEX} from '../../../services/packs';
import {useIsPro} from '../../../store/entitlementStore';
import {openPhrase} from '../../../store/stageStore';
import {bringIn} from '../layers/stackActions';
import PillButton from './PillButton';

/** Where a lesson leads: to its language, or to another phrase. */
const FollowUp = ({scene, lesson}) => {
  const t = useTranslator();
  const isPro = useIsPro();
  const ruleIndex = usePack(RULE_INDEX).value;
  if (lesson?.trap) {
    const {lang} = lesson.trap;
    const label = t('lesson.showLanguage', {language: t.languageTitle(lang)});
    return (
      <PillButton
        testID="show-trap"
        fill="accent"
        label={label}
        onPress={() => bringIn(lang)}
      />
    );
  }

  const another =
    lesson &&
    ruleIndex &&
    anotherLike(
      ruleIndex,
      lesson,
      scene.langs,
      listingOf(scene.phrase.id).position,
      position => !isLocked(LISTINGS[position].id, isPro),
    );
  return another ? (
    <PillButton
      testID="another-like"
      label={t('lesson.another')}
      icon="right"
      onPress={() =>
        openPhrase(
          LISTINGS[another.position].id,
          pickRule(another.lang, another.pattern),
        )
      }
    />
  ) : null;
};

export default FollowUp;
