import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ScrollPage from '../../components/ScrollPage';
import Sentence from '../../components/Sentence';
import {useScene} from '../../hooks/useScene';
import {useTranslator} from '../../hooks/useTranslator';
import Board from './Board';
import {canRebuild} from './practiceRules';
import TargetChoice from './TargetChoice';
import {useTarget} from './targetStore';

// On a screen this low, the board goes beside the sentence to stay in view.
const LOW_SCREEN = 500;

const PracticeScreen = ({navigation}) => {
  const t = useTranslator();
  const {phrase, rows} = useScene();
  const [base, ...layers] = rows;
  const {chosenLang, choose} = useTarget();
  const target = layers.find(row => row.lang === chosenLang) ?? layers[0];
  const {width, height} = useWindowDimensions();
  const sideways = width > height && height < LOW_SCREEN;

  return (
    <ScrollPage
      title={t('stage.practice')}
      maxWidth={sideways ? width : undefined}
      onClose={navigation.goBack}>
      <View style={[styles.cards, sideways && styles.sideways]}>
        <Card style={sideways && styles.prompt}>
          <Sentence isBase row={base} />
          {target && (
            <TargetChoice
              langs={layers.map(row => row.lang)}
              chosen={target.lang}
              onPick={choose}
            />
          )}
        </Card>
        {target && canRebuild(target.tokens) ? (
          <Board
            key={`${phrase.id}-${target.lang}`}
            phraseId={phrase.id}
            row={target}
            style={sideways ? styles.beside : styles.beneath}
            onLeave={navigation.goBack}
          />
        ) : (
          <Card style={sideways && styles.beside}>
            {target && <Sentence row={target} />}
            <AppText centred>
              {t(target ? 'practice.nothing' : 'practice.noLayers')}
            </AppText>
            <Button
              label={t('common.backToStage')}
              onPress={navigation.goBack}
            />
          </Card>
        )}
      </View>
    </ScrollPage>
  );
};

const styles = StyleSheet.create({
  cards: {flexGrow: 1, gap: 12},
  sideways: {flexDirection: 'row'},
  prompt: {width: '30%'},
  beside: {flex: 1},
  beneath: {flexGrow: 1},
});

export default PracticeScreen;
