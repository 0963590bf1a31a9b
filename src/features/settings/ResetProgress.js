import {useState} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import Heading from '../../components/Heading';
import StatusLine from '../../components/StatusLine';
import {resetProgress} from '../../store/userData';
import {useClearOnLeave} from '../../hooks/useClearOnLeave';
import {useTranslator} from '../../hooks/useTranslator';

const ResetProgress = () => {
  const t = useTranslator();
  const [step, setStep] = useState(null);
  useClearOnLeave(setStep);
  const cancel = () => setStep(null);
  const confirm = async () => {
    setStep(null);
    setStep((await resetProgress()) ? 'resetDone' : 'resetFailed');
  };
  return (
    <Card>
      <Heading>{t('settings.progress')}</Heading>
      {step && step !== 'asking' && (
        <StatusLine size={14}>{t(`settings.${step}`)}</StatusLine>
      )}
      <Button
        testID="reset"
        fill="tile"
        tone="wrong"
        label={t('settings.reset')}
        onPress={() => setStep('asking')}
      />
      {step === 'asking' && (
        <Dialog title={t('settings.reset')} onClose={cancel}>
          <AppText>{t('settings.resetWarning')}</AppText>
          <Button
            testID="confirm-reset"
            fill="wrong"
            tone="card"
            label={t('settings.resetConfirm')}
            onPress={confirm}
          />
          <Button fill="tile" label={t('common.cancel')} onPress={cancel} />
        </Dialog>
      )}
    </Card>
  );
};

export default ResetProgress;
