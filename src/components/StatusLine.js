import AppText from './AppText';
import {useAnnouncement} from '../hooks/useAnnouncement';

/** The outcome of an action, which a screen reader speaks as it appears. */
const StatusLine = ({children, ...props}) => {
  useAnnouncement(children);
  return (
    <AppText role="status" aria-live="polite" centred {...props}>
      {children}
    </AppText>
  );
};

export default StatusLine;
