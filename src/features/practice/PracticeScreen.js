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

const PracticeScreen = ({navigation}) => {
  const t = useTranslator();
  const {phrase, rows} = useScene();
  const [base, ...layers] = rows;
  const {chosenLang, choose} = useTarget();
  const target = layers.find(row => row.lang === chosenLang) ?? layers[0];

  return (
    <ScrollPage title={t('stage.practice')} onClose={navigation.goBack}>
      <Card>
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
          onLeave={navigation.goBack}
        />
      ) : (
        <Card>
          {target && <Sentence row={target} />}
          <AppText centred>
            {t(target ? 'practice.nothing' : 'practice.noLayers')}
          </AppText>
          <Button label={t('common.backToStage')} onPress={navigation.goBack} />
        </Card>
      )}
    </ScrollPage>
  );
};

export default PracticeScreen;
