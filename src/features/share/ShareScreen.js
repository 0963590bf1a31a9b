import {useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {cardWidth} from '../../alignment';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import OptionTile from '../../components/OptionTile';
import ScrollPage from '../../components/ScrollPage';
import StatusLine from '../../components/StatusLine';
import {MAX_PAGE_WIDTH} from '../../config/look';
import {NARROWEST_SCREEN} from '../../config/stageMetrics';
import {useSingleTask} from '../../hooks/useSingleTask';
import {canShareCard, saveCard, shareCard} from '../../services/cardExport';
import {useScene} from '../../hooks/useScene';
import {useTranslator} from '../../hooks/useTranslator';
import {clamp} from '../../utils/numbers';
import {StagePoster} from '../stage';
import AllSentences from './AllSentences';
import ShareCard from './ShareCard';

const FILE_ENDINGS = {sentences: '', picture: '-threads'};

const ShareScreen = ({navigation}) => {
  const t = useTranslator();
  const scene = useScene();
  const [kind, setKind] = useState('sentences');
  // Every row fits this width, whatever the screen.
  const width = cardWidth(
    clamp(useWindowDimensions().width, NARROWEST_SCREEN, MAX_PAGE_WIDTH),
  );
  const fileName = `sentence-map-${scene.phrase.id}${FILE_ENDINGS[kind]}.png`;
  const cardRef = useRef(null);
  const {isBusy, outcome, run} = useSingleTask();
  const exportWith = action => () =>
    run(() => action(cardRef, fileName).catch(() => 'failed'));

  const footer = (
    <>
      {outcome && <StatusLine size={14}>{t(`share.${outcome}`)}</StatusLine>}
      <ButtonRow>
        <Button
          testID="save-card"
          fill={canShareCard() ? 'card' : 'accent'}
          label={t('share.save')}
          disabled={isBusy}
          onPress={exportWith(saveCard)}
        />
        {canShareCard() && (
          <Button
            testID="share-card"
            label={t('share.send')}
            disabled={isBusy}
            onPress={exportWith(shareCard)}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <ScrollPage
      title={t('stage.share')}
      onClose={navigation.goBack}
      footer={footer}>
      <ButtonRow>
        {Object.keys(FILE_ENDINGS).map(each => (
          <OptionTile
            key={each}
            testID={`share-${each}`}
            label={t(`poster.${each}`)}
            chosen={each === kind}
            onPress={() => setKind(each)}
          />
        ))}
      </ButtonRow>
      <ShareCard ref={cardRef} phraseId={scene.phrase.id} width={width}>
        {kind === 'picture' ? (
          <StagePoster scene={scene} width={width} />
        ) : (
          <AllSentences scene={scene} />
        )}
      </ShareCard>
    </ScrollPage>
  );
};

export default ShareScreen;
