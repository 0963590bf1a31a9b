import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * A row's size can arrive after FlashList has reused the row in a shorter list,
 * and the handler of its old index then throws. This calls the current one.
 */
const ListCell = ({onLayout, index: _index, ...props}) => {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
  });
  return <View onLayout={event => handler.current(event)} {...props} />;
};

export default ListCell;
