import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {sentenceOf} from '../data/sentenceOf';
import {useIsPro} from '../store/entitlementStore';
import {isLocked} from '../rules/phraseAccess';
import {useSettings} from '../store/settingsStore';
import {openPhrase, preparePhrase} from '../store/stageStore';
import {useTranslator} from '../hooks/useTranslator';
import AppText from './AppText';
import Icon from './Icon';
import LanguageTag from './LanguageTag';
import {spokenIn} from './spokenIn';
import Touchable from './Touchable';

/**
 * A phrase in a list. It opens the Stage, or the Pro screen if it is locked.
 * A search result adds what matched: a language, and perhaps a `keyword`.
 */
const PhraseRow = ({phraseId, matchedLang, romanization, keyword, style}) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const baseLang = useSettings(state => state.baseLang);
  const locked = isLocked(phraseId, useIsPro());
  const text = sentenceOf(phraseId, baseLang);
  const match =
    matchedLang &&
    matchedLang !== baseLang &&
    sentenceOf(phraseId, matchedLang);
  const details = [
    matchedLang && t.languageTitle(matchedLang),
    match,
    romanization,
    keyword,
    locked && t('common.locked'),
  ];

  const open = () => {
    if (locked) {
      navigation.navigate('Pro', {phraseId});
    } else {
      openPhrase(phraseId);
      navigation.navigate('Stage');
    }
  };

  return (
    <Touchable
      testID={`phrase-${phraseId}`}
      {...spokenIn(baseLang, text, details)}
      style={[styles.row, style]}
      onPressIn={() => preparePhrase(phraseId)}
      onPress={open}>
      {matchedLang && <LanguageTag lang={matchedLang} isBase={!match} />}
      <View style={styles.text}>
        <AppText lang={baseLang}>{text}</AppText>
        {match && (
          <AppText size={14} tone="quiet" lang={matchedLang}>
            {match}
          </AppText>
        )}
        {romanization && (
          <AppText size={14} tone="quiet">
            {romanization}
          </AppText>
        )}
        {keyword && (
          <AppText bold size={14} tone="quiet" lang={matchedLang}>
            {keyword}
          </AppText>
        )}
      </View>
      {locked && <Icon name="lock" size={18} tone="quiet" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 52, gap: 12, paddingHorizontal: 18, paddingVertical: 8},
  text: {flex: 1},
});

export default memo(PhraseRow);
