import {useMemo} from 'react';
import PhraseList from '../../components/PhraseList';
import PhraseRow from '../../components/PhraseRow';
import {THEMES} from '../../data/catalogue';
import {preparePhrase} from '../../store/stageStore';
import ThemeRow from './ThemeRow';
import {useRevealTheme} from './useRevealTheme';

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
  const {reveal, listProps} = useRevealTheme();
  const toggle = ({theme, isOpen}, row) => {
    reveal(isOpen ? null : row);
    onToggle(theme.id);
    preparePhrase(theme.phraseIds[0]);
  };
  return (
    <PhraseList
      {...listProps}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({item, index}) =>
        item.theme ? (
          <ThemeRow {...item} onPress={() => toggle(item, index)} />
        ) : (
          <PhraseRow {...item} />
        )
      }
    />
  );
};

export default ThemeList;
