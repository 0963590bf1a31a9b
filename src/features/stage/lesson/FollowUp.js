import {useEffect} from 'react';
import {LISTINGS, listingOf} from '../../../data/catalogue';
import {usePack} from '../../../hooks/usePack';
import {useTranslator} from '../../../hooks/useTranslator';
import {anotherLike} from '../../../lessons/anotherLike';
import {pickRule} from '../../../lessons/isolation';
import {isLocked} from '../../../rules/phraseAccess';
import {RULE_INDEX} from '../../../services/packs';
import {useIsPro} from '../../../store/entitlementStore';
import {openPhrase, preparePhrase} from '../../../store/stageStore';
import {bringIn} from '../layers/stackActions';
import PillButton from './PillButton';

/** Where a lesson leads: to its false friend's language, or to another phrase. */
const FollowUp = ({scene: {phrase, langs}, lesson}) => {
  const t = useTranslator();
  const isPro = useIsPro();
  const ruleIndex = usePack(RULE_INDEX).value;
  const mayOpen = position => !isLocked(LISTINGS[position].id, isPro);
  const another =
    lesson &&
    ruleIndex &&
    anotherLike(
      ruleIndex,
      lesson,
      langs,
      listingOf(phrase.id).position,
      mayOpen,
    );
  const anotherId = another && LISTINGS[another.position].id;
  useEffect(() => {
    if (anotherId) {
      preparePhrase(anotherId);
    }
  }, [anotherId]);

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
  return another ? (
    <PillButton
      testID="another-like"
      label={t('lesson.another')}
      icon="right"
      onPress={() =>
        openPhrase(anotherId, pickRule(another.lang, another.pattern))
      }
    />
  ) : null;
};

export default FollowUp;
