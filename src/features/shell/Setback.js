import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';

/** A whole page that says what went wrong and offers one way on. */
const Setback = ({message, action, onPress}) => (
  <Page>
    <EmptyState icon="gap" message={message}>
      <Button testID="recover" label={action} onPress={onPress} />
    </EmptyState>
  </Page>
);

export default Setback;
