import {useMemo, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {layOutStage, rowsOf} from '../../alignment';
import Card from '../../components/Card';
import {LANGUAGE_CODES} from '../../config/languages';
import {CHIP_COLUMN} from '../../config/stageMetrics';
import {useSettings} from '../../store/settingsStore';
import {CARD_FOOTER_HEIGHT} from './controlSizes';
import CardFooter from './layers/CardFooter';
import ChipColumn from './layers/ChipColumn';
import LiftedBand from './layers/LiftedBand';
import {useRowDrag} from './layers/useRowDrag';
import FirstHint from './picture/FirstHint';
import LivePicture from './picture/LivePicture';
import {usePictureScroll} from './picture/usePictureScroll';

const StageCard = ({scene, width, height}) => {
  const {phrase, langs} = scene;
  const {fontScale} = useWindowDimensions();
  const showGlosses = useSettings(state => state.showGlosses);
  const hasFooter = langs.length < LANGUAGE_CODES.length;
  const viewWidth = width - CHIP_COLUMN;
  const viewHeight = height - (hasFooter ? CARD_FOOTER_HEIGHT : 0);
  const scrollRef = useRef(null);
  const drag = useRowDrag(langs, scrollRef);

  const layout = useMemo(
    () =>
      layOutStage(rowsOf(phrase, drag.previewLangs), {
        width: viewWidth,
        height: viewHeight,
        fontScale,
        showGlosses,
      }),
    [phrase, drag.previewLangs, viewWidth, viewHeight, fontScale, showGlosses],
  );
  usePictureScroll(scrollRef, scene, layout, 'y', viewHeight);
  const liftedRow = layout.rows.find(row => row.lang === drag.liftedLang);

  return (
    <Card flush testID="stage" style={styles.card}>
      <ScrollView
        ref={scrollRef}
        persistentScrollbar
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        contentContainerStyle={styles.rows}
        onScroll={drag.onScroll}>
        {liftedRow && <LiftedBand row={liftedRow} />}
        <ChipColumn
          langs={langs}
          layout={layout}
          viewHeight={viewHeight}
          drag={drag}
        />
        <LivePicture scene={scene} layout={layout} viewWidth={viewWidth} />
      </ScrollView>
      <FirstHint phraseId={phrase.id} layout={layout} />
      {hasFooter && <CardFooter hasLayers={langs.length > 1} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, overflow: 'hidden'},
  rows: {flexDirection: 'row'},
});

export default StageCard;
