import ScrollPage from '../../components/ScrollPage';
import {useTranslator} from '../../hooks/useTranslator';
import About from './About';
import Appearance from './Appearance';
import Languages from './Languages';
import ProStatus from './ProStatus';
import ResetProgress from './ResetProgress';

const SettingsScreen = () => {
  const t = useTranslator();
  return (
    <ScrollPage aboveTabs title={t('tab.settings')}>
      <Languages />
      <Appearance />
      <ProStatus />
      <ResetProgress />
      <About />
    </ScrollPage>
  );
};

export default SettingsScreen;
