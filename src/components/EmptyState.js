import {ScrollView, StyleSheet} from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** Says why there is nothing here. Its children are what to do next. */
const EmptyState = ({icon, message, children}) => (
  <ScrollView
    testID="empty-state"
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}>
    {icon && <Icon name={icon} size={44} tone="quiet" />}
    <AppText centred size={18}>
      {message}
    </AppText>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: 16, padding: 32, paddingTop: 64},
});

export default EmptyState;
