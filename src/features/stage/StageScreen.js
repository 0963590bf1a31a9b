import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Page from '../../components/Page';
import {CARD_MARGIN, MAX_CARD_WIDTH} from '../../config/stageMetrics';
import {useStage} from '../../store/stageStore';
import {useScene} from '../../hooks/useScene';
import ActionBar from './controls/ActionBar';
import Caption from './lesson/Caption';
import {sidePanelWidth} from './controlSizes';
import ProTile from './controls/ProTile';
import StageCard from './StageCard';
import StageHeader from './controls/StageHeader';
import {useDailyVisit} from './useDailyVisit';

const StageScreen = () => {
  const scene = useScene();
  const proTile = useStage(state => state.proTile);
  const panelWidth = sidePanelWidth(useWindowDimensions());
  const sideways = panelWidth > 0;
  useDailyVisit(scene.phrase.id);

  const header = <StageHeader phraseId={scene.phrase.id} proTile={proTile} />;
  return (
    <Page aboveTabs maxWidth={MAX_CARD_WIDTH + 2 * CARD_MARGIN + panelWidth}>
      {!sideways && header}
      <View style={[styles.body, sideways && styles.sideways]}>
        {proTile ? <ProTile tile={proTile} /> : <StageCard scene={scene} />}
        <View style={sideways && {width: panelWidth}}>
          {sideways && header}
          <Caption scene={scene} hidden={Boolean(proTile)} tall={sideways} />
          <ActionBar stacked={sideways} />
        </View>
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1},
  sideways: {flexDirection: 'row', paddingVertical: CARD_MARGIN},
});

export default StageScreen;
