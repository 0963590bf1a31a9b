import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import LoadFailure from '../../components/LoadFailure';
import {useOpenTheme} from '../../hooks/useScene';

/** Stands where the picture will be, while its theme loads or if it cannot. */
const WaitingCard = () => {
  const {hasFailed, retry} = useOpenTheme();
  return (
    <Card flush aria-busy={!hasFailed} style={styles.card}>
      {hasFailed && <LoadFailure onRetry={retry} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
});

export default WaitingCard;
