import {useMemo} from 'react';
import PhraseList from '../../components/PhraseList';
import PhraseRow from '../../components/PhraseRow';
import {THEMES} from '../../data/catalogue';
import ThemeRow from './ThemeRow';

const keyOf = ({theme, phraseId}) => phraseId ?? `theme:${theme.id}`;
const typeOf = ({theme}) => (theme ? 'theme' : 'phrase');

const ThemeList = ({openThemeIds, onToggle}) => {
  const items = useMemo(
    () =>
      THEMES.flatMap(theme => {
        const isOpen = openThemeIds.includes(theme.id);
        const phraseIds = isOpen ? theme.phraseIds : [];
        return [{theme, isOpen}, ...phraseIds.map(phraseId => ({phraseId}))];
      }),
    [openThemeIds],
  );
  return (
    <PhraseList
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({item}) =>
        item.theme ? (
          <ThemeRow {...item} onToggle={onToggle} />
        ) : (
          <PhraseRow {...item} />
        )
      }
    />
  );
};

export default ThemeList;
