import {Platform} from 'react-native';
import {createTestStore} from './createTestStore';
import {noStore} from './noStore';

// A store adapter replaces `noStore` here; docs/releasing.md has its contract.
export const billing =
  __DEV__ || Platform.OS === 'web' ? createTestStore() : noStore;
