import Button from '../../components/Button';
import Card from '../../components/Card';
import StatusLine from '../../components/StatusLine';

/** What the store said, and any `action`: the props of the button that goes on. */
const StoreAnswer = ({message, tone, action}) => (
  <Card testID="store-answer">
    <StatusLine bold tone={tone}>
      {message}
    </StatusLine>
    {action && <Button {...action} />}
  </Card>
);

export default StoreAnswer;
