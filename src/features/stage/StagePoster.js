import {StyleSheet, View} from 'react-native';
import {layOutStage} from '../../alignment';
import LanguageTag from '../../components/LanguageTag';
import {CHIP_COLUMN} from '../../config/stageMetrics';
import {usePalette, useThreadColours} from '../../hooks/usePalette';
import {useIsolation} from '../../hooks/useScene';
import {useTranslator} from '../../hooks/useTranslator';
import {describeIsolation} from '../../lessons/describeIsolation';
import {useSettings} from '../../store/settingsStore';
import Description from './lesson/Description';
import Picture from './picture/Picture';

const ROW_HEIGHT = 92;
const LESSONS_AT_REST = 4;
const TAG_HEIGHT = 26;

/** The Stage as the user has it, whole and still, for a picture to share. */
const StagePoster = ({scene, width}) => {
  const t = useTranslator();
  const palette = usePalette();
  const colours = useThreadColours(scene.phrase);
  const isolation = useIsolation(scene);
  const showGlosses = useSettings(state => state.showGlosses);
  const {rows, lessons} = scene;
  const layout = layOutStage(rows, {
    width: width - CHIP_COLUMN,
    height: rows.length * ROW_HEIGHT,
    showGlosses,
  });
  const description = isolation
    ? describeIsolation(scene, isolation, t)
    : {lessons: lessons.slice(0, LESSONS_AT_REST)};

  return (
    <View>
      <View style={styles.picture}>
        {layout.rows.map(({lang, middle}, index) => (
          <View key={lang} style={[styles.tag, {top: middle - TAG_HEIGHT / 2}]}>
            <LanguageTag lang={lang} isBase={index === 0} />
          </View>
        ))}
        <Picture scene={scene} layout={layout} isolation={isolation} />
      </View>
      {(isolation || lessons.length > 0) && (
        <View style={[styles.caption, {borderColor: palette.tile}]}>
          <Description
            description={description}
            colours={colours}
            allowFontScaling={false}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {paddingLeft: CHIP_COLUMN},
  tag: {position: 'absolute', left: 10},
  caption: {
    marginHorizontal: 16,
    marginTop: 4,
    paddingTop: 14,
    borderTopWidth: 1,
  },
});

export default StagePoster;
