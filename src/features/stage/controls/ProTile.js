import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Heading from '../../../components/Heading';
import Logo from '../../../components/Logo';
import {useTranslator} from '../../../hooks/useTranslator';
import {stepPhrase} from './stepPhrase';

/** Stands in for the locked phrases that Next or Previous is about to skip. */
const ProTile = ({tile: {direction, skippedIds}}) => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Card flush testID="more-with-pro" style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        <Logo width={110} />
        <Heading centred size={22}>
          {t('stage.moreWithPro')}
        </Heading>
        <AppText centred tone="quiet">
          {t('stage.lockedCount', {count: skippedIds.length})}
        </AppText>
        <Button
          testID="open-pro"
          label={t('pro.open')}
          style={styles.button}
          onPress={() => navigation.navigate('Pro', {phraseId: skippedIds[0]})}
        />
        <Button
          fill="tile"
          label={t('stage.skipLocked')}
          style={styles.button}
          onPress={() => stepPhrase(direction)}
        />
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
  button: {width: '100%', maxWidth: 280},
});

export default ProTile;
