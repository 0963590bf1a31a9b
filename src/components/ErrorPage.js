import Button from './Button';
import EmptyState from './EmptyState';
import Page from './Page';

/** A whole page that says what went wrong and offers one way on. */
const ErrorPage = ({message, action, onPress}) => (
  <Page>
    <EmptyState icon="gap" message={message}>
      <Button testID="recover" label={action} onPress={onPress} />
    </EmptyState>
  </Page>
);

export default ErrorPage;
