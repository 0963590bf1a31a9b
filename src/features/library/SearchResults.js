import {useEffect, useMemo, useRef} from 'react';
import {Keyboard} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PhraseList from '../../components/PhraseList';
import PhraseRow from '../../components/PhraseRow';
import {useSettings} from '../../store/settingsStore';
import {useTranslator} from '../../hooks/useTranslator';
import {searchPhrases} from './searchPhrases';

// Rows have no keys of their own, so a keystroke rewrites them in place.
const renderResult = ({item}) => <PhraseRow {...item} />;

const SearchResults = ({query, onClear}) => {
  const t = useTranslator();
  const baseLang = useSettings(state => state.baseLang);
  const results = useMemo(
    () => searchPhrases(query, baseLang),
    [query, baseLang],
  );
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [results]);

  return results.length ? (
    <PhraseList
      ref={listRef}
      data={results}
      renderItem={renderResult}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  ) : (
    <EmptyState icon="search" message={t('library.noMatch')}>
      <Button
        testID="clear-search"
        label={t('library.clear')}
        onPress={onClear}
      />
    </EmptyState>
  );
};

export default SearchResults;
