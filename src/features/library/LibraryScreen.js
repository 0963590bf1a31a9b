import {useDeferredValue, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import Page from '../../components/Page';
import TitleBar from '../../components/TitleBar';
import {useTranslator} from '../../hooks/useTranslator';
import LibraryList from './LibraryList';
import SearchField from './SearchField';
import {usePrepareSearch} from './useSearch';

const LibraryScreen = () => {
  const t = useTranslator();
  const [query, setQuery] = useState('');
  // The letter shows first, and the next key can interrupt its results.
  const listedQuery = useDeferredValue(query.trim());
  usePrepareSearch();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Page aboveTabs>
        <TitleBar title={t('tab.library')} />
        <SearchField query={query} onChange={setQuery} />
        <LibraryList query={listedQuery} onChangeQuery={setQuery} />
      </Page>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default LibraryScreen;
