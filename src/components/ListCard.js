import {StyleSheet} from 'react-native';
import {CARD_MARGIN} from '../config/stageMetrics';
import Card from './Card';

/** The big card of a tab, which a long list fills and scrolls in. */
const ListCard = ({children}) => (
  <Card flush style={styles.card}>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {flex: 1, margin: CARD_MARGIN, marginTop: 0, overflow: 'hidden'},
});

export default ListCard;
