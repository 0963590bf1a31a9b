import {ScrollView, StyleSheet, View} from 'react-native';
import Page from './Page';
import TitleBar from './TitleBar';

/** A titled page whose cards scroll above a fixed footer. */
const ScrollPage = ({title, onClose, footer, children, ...page}) => (
  <Page {...page}>
    {title && <TitleBar title={title} onClose={onClose} />}
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    {footer && <View style={styles.footer}>{footer}</View>}
  </Page>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 16,
  },
  footer: {gap: 8, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 12},
});

export default ScrollPage;
