import {useNavigation} from '@react-navigation/native';
import LoadFailure from '../../components/LoadFailure';
import Page from '../../components/Page';
import TitleBar from '../../components/TitleBar';

/** An empty page while a screen loads, or a way on if it cannot. */
const PendingPage = ({hasFailed, onRetry}) => {
  const navigation = useNavigation();
  return (
    <Page>
      {hasFailed && (
        <TitleBar
          title=""
          onClose={navigation.canGoBack() && navigation.goBack}
        />
      )}
      {hasFailed && <LoadFailure onRetry={onRetry} />}
    </Page>
  );
};

export default PendingPage;
