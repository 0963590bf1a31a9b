import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import PrivacyAndTerms from '../../components/PrivacyAndTerms';
import {APP_NAME, APP_VERSION} from '../../config/app';
import {useTranslator} from '../../hooks/useTranslator';

const About = () => {
  const t = useTranslator();
  return (
    <Card>
      <Heading>{t('settings.about')}</Heading>
      <AppText>{t('about.phrases')}</AppText>
      <AppText>{t('about.privacy')}</AppText>
      <PrivacyAndTerms fill="tile" />
      <AppText size={14} tone="quiet">
        {t('about.fonts')}
      </AppText>
      <AppText size={14} tone="quiet">{`${APP_NAME} ${APP_VERSION}`}</AppText>
    </Card>
  );
};

export default About;
