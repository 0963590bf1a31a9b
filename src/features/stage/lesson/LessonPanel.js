import {useDeferredValue, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import {RADIUS} from '../../../config/look';
import {useIsolation} from '../../../hooks/useScene';
import IsolationLesson from './IsolationLesson';
import Overview from './Overview';

/** Of a fixed height, so that what it says never moves a row. */
const LessonPanel = ({scene, height}) => {
  const lit = useIsolation(scene);
  // The picture lights first, and its words follow a frame later.
  const told = useDeferredValue(useMemo(() => ({scene, lit}), [scene, lit]));
  const isolation = told.scene === scene ? told.lit : lit;
  return (
    <Card
      flush
      testID="lesson-panel"
      aria-live="polite"
      style={[styles.panel, {height}]}>
      {/* It stays mounted under an isolation, to come back without delay. */}
      <View style={isolation ? styles.covered : styles.shown}>
        <Overview scene={scene} height={height} />
      </View>
      {isolation && (
        <IsolationLesson scene={scene} isolation={isolation} height={height} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: {borderRadius: RADIUS.tile + 4, overflow: 'hidden'},
  shown: {flex: 1},
  covered: {display: 'none'},
});

export default LessonPanel;
