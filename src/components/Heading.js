import AppText from './AppText';

const Heading = props => <AppText role="heading" bold size={18} {...props} />;

export default Heading;
