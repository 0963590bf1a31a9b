import {useTranslator} from '../hooks/useTranslator';
import Button from './Button';
import EmptyState from './EmptyState';

const LoadFailure = ({onRetry}) => {
  const t = useTranslator();
  return (
    <EmptyState icon="gap" message={t('stage.loadFailed')}>
      <Button testID="retry-load" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
};

export default LoadFailure;
