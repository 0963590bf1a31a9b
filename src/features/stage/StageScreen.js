import {StyleSheet, View} from 'react-native';
import Page from '../../components/Page';
import {CARD_MARGIN, MAX_CARD_WIDTH} from '../../config/stageMetrics';
import {useScene} from '../../hooks/useScene';
import {useStage} from '../../store/stageStore';
import ActionBar from './controls/ActionBar';
import ProTile from './controls/ProTile';
import StageHeader from './controls/StageHeader';
import {PANEL_GAP} from './controlSizes';
import LayerDialog from './layers/LayerDialog';
import LessonPanel from './lesson/LessonPanel';
import StageCard from './StageCard';
import {useDailyVisit} from './useDailyVisit';
import {useNeighbourThemes} from './useNeighbourThemes';
import {useStageSizes} from './useStageSizes';
import WaitingCard from './WaitingCard';

const StageScreen = () => {
  const openScene = useScene();
  const phraseId = useStage(state => state.phraseId);
  const proTile = useStage(state => state.proTile);
  const sizes = useStageSizes(useStage(state => state.langs.length));
  const {sideWidth} = sizes;
  const isSideways = sideWidth > 0;
  const scene = proTile ? undefined : openScene;
  useDailyVisit(phraseId);
  useNeighbourThemes(phraseId);

  const header = (
    <StageHeader
      phraseId={phraseId}
      isCasual={scene?.phrase.register === 'casual'}
      proTile={proTile}
    />
  );
  return (
    <Page aboveTabs maxWidth={MAX_CARD_WIDTH + 2 * CARD_MARGIN + sideWidth}>
      <View
        style={[styles.stage, isSideways && styles.sideways]}
        onLayout={sizes.onLayout}>
        {!isSideways && header}
        <View style={[styles.card, isSideways && styles.cardBeside]}>
          {scene && (
            <StageCard
              scene={scene}
              width={sizes.cardWidth}
              height={sizes.cardHeight}
            />
          )}
          {proTile && <ProTile tile={proTile} />}
          {!scene && !proTile && <WaitingCard />}
        </View>
        <View style={isSideways && [styles.side, {width: sideWidth}]}>
          {isSideways && header}
          {scene && (
            <View style={isSideways ? styles.panelBeside : styles.panel}>
              <LessonPanel scene={scene} height={sizes.panelHeight} />
            </View>
          )}
          <ActionBar stacked={isSideways} hasScene={Boolean(scene)} />
        </View>
      </View>
      <LayerDialog />
    </Page>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1},
  sideways: {flexDirection: 'row'},
  card: {flex: 1, marginHorizontal: CARD_MARGIN},
  cardBeside: {marginVertical: CARD_MARGIN},
  side: {justifyContent: 'space-between'},
  panel: {marginTop: PANEL_GAP, marginHorizontal: CARD_MARGIN},
  panelBeside: {marginRight: CARD_MARGIN},
});

export default StageScreen;
