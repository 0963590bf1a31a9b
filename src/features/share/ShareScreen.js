import {useRef} from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ScrollPage from '../../components/ScrollPage';
import StatusLine from '../../components/StatusLine';
import {useSingleTask} from '../../hooks/useSingleTask';
import {canShareCard, saveCard, shareCard} from '../../services/cardExport';
import {useOpenPhrase} from '../../hooks/useScene';
import {useTranslator} from '../../hooks/useTranslator';
import ShareCard from './ShareCard';

const ShareScreen = ({navigation}) => {
  const t = useTranslator();
  const phrase = useOpenPhrase();
  const cardRef = useRef(null);
  const {isBusy, outcome, run} = useSingleTask();
  const exportWith = action => () =>
    run(() =>
      action(cardRef, `sentence-map-${phrase.id}.png`).catch(() => 'failed'),
    );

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
      <ShareCard ref={cardRef} phrase={phrase} />
    </ScrollPage>
  );
};

export default ShareScreen;
