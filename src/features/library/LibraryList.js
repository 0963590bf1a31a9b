import {memo, useState} from 'react';
import ListCard from '../../components/ListCard';
import SearchResults from './SearchResults';
import ThemeList from './ThemeList';

/** The results of a query, or else the themes, which stay open meanwhile. */
const LibraryList = ({query, onChangeQuery}) => {
  const [openThemeIds, setOpenThemeIds] = useState([]);
  const toggleTheme = id =>
    setOpenThemeIds(open =>
      open.includes(id) ? open.filter(each => each !== id) : [...open, id],
    );

  return (
    <ListCard>
      {query ? (
        <SearchResults query={query} onClear={() => onChangeQuery('')} />
      ) : (
        <ThemeList openThemeIds={openThemeIds} onToggle={toggleTheme} />
      )}
    </ListCard>
  );
};

export default memo(LibraryList);
