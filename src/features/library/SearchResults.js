import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadFailure from '../../components/LoadFailure';
import {useTranslator} from '../../hooks/useTranslator';
import ResultList from './ResultList';
import {useSearch} from './useSearch';

const SearchResults = ({query, onClear}) => {
  const t = useTranslator();
  const {results, isComplete, hasFailed, retry} = useSearch(query);

  if (hasFailed) {
    return <LoadFailure onRetry={retry} />;
  }
  // A language that is still to be indexed may hold a match.
  return results.length || !isComplete ? (
    <ResultList query={query} results={results} />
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
