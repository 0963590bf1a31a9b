import {useState} from 'react';
import {useTranslator} from '../hooks/useTranslator';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

const PARAGRAPHS = ['data', 'store', 'subscription'];

/** A button and the page that it opens, which the app stores ask for. */
const PrivacyAndTerms = ({fill}) => {
  const t = useTranslator();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="open-privacy"
        fill={fill}
        label={t('privacy.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('privacy.title')} onClose={() => setOpen(false)}>
          {PARAGRAPHS.map(name => (
            <AppText key={name}>{t(`privacy.${name}`)}</AppText>
          ))}
        </Dialog>
      )}
    </>
  );
};

export default PrivacyAndTerms;
