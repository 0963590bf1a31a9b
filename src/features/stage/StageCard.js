import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {layOutStage} from '../../alignment';
import Card from '../../components/Card';
import {LANGUAGE_CODES} from '../../config/languages';
import {CARD_MARGIN, CHIP_COLUMN} from '../../config/stageMetrics';
import {rowsOf} from '../../data/catalogue';
import {useSettings} from '../../store/settingsStore';
import {useStage} from '../../store/stageStore';
import CardFooter from './layers/CardFooter';
import ChipColumn from './layers/ChipColumn';
import {CARD_FOOTER_HEIGHT} from './controlSizes';
import FirstHint from './picture/FirstHint';
import LayerDialog from './layers/LayerDialog';
import LiftedBand from './layers/LiftedBand';
import Picture from './picture/Picture';
import {useCardSize} from './useCardSize';
import {useRowDrag} from './layers/useRowDrag';
import {usePictureScroll} from './picture/usePictureScroll';

const StageCard = ({scene}) => {
  const {phrase, langs} = scene;
  const [dialog, setDialog] = useState(null);
  const {width, height, fontScale, onLayout} = useCardSize();
  const showGlosses = useSettings(state => state.showGlosses);
  const drag = useRowDrag(langs);
  const canAddLayer = langs.length < LANGUAGE_CODES.length;
  const viewWidth = width - CHIP_COLUMN;
  const viewHeight = height - (canAddLayer ? CARD_FOOTER_HEIGHT : 0);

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
  const scrollRef = usePictureScroll(phrase.id, layout, 'y', viewHeight);
  const openDialog = next => {
    useStage.getState().clearIsolation();
    setDialog(next);
  };
  const liftedRow = layout.rows.find(row => row.lang === drag.liftedLang);

  return (
    <Card flush testID="stage" style={styles.card} onLayout={onLayout}>
      <ScrollView
        ref={scrollRef}
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.rows}>
        {liftedRow && <LiftedBand row={liftedRow} />}
        <ChipColumn
          langs={langs}
          layout={layout}
          drag={drag}
          onOpen={openDialog}
        />
        <Picture scene={scene} layout={layout} viewWidth={viewWidth} />
      </ScrollView>
      <FirstHint phraseId={phrase.id} layout={layout} />
      {canAddLayer && (
        <CardFooter
          hasLayers={langs.length > 1}
          onAdd={() => openDialog({kind: 'add'})}
        />
      )}
      {dialog && (
        <LayerDialog dialog={dialog} langs={langs} onChange={setDialog} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: CARD_MARGIN, overflow: 'hidden'},
  rows: {flexDirection: 'row'},
});

export default StageCard;
