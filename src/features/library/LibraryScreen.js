import {useState} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import ListCard from '../../components/ListCard';
import Page from '../../components/Page';
import TitleBar from '../../components/TitleBar';
import {useTranslator} from '../../hooks/useTranslator';
import SearchField from './SearchField';
import SearchResults from './SearchResults';
import ThemeList from './ThemeList';

const LibraryScreen = () => {
  const t = useTranslator();
  const [query, setQuery] = useState('');
  const [openThemeIds, setOpenThemeIds] = useState([]);
  const toggleTheme = id =>
    setOpenThemeIds(open =>
      open.includes(id) ? open.filter(each => each !== id) : [...open, id],
    );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Page aboveTabs>
        <TitleBar title={t('tab.library')} />
        <SearchField query={query} onChange={setQuery} />
        <ListCard>
          {query.trim() ? (
            <SearchResults query={query} onClear={() => setQuery('')} />
          ) : (
            <ThemeList openThemeIds={openThemeIds} onToggle={toggleTheme} />
          )}
        </ListCard>
      </Page>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default LibraryScreen;
