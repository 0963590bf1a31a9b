import {StyleSheet, View} from 'react-native';
import {spotCause} from '../../alignment/wording';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import Icon from '../../components/Icon';
import {useTranslator} from '../../hooks/useTranslator';

const SpotList = ({scene}) => {
  const t = useTranslator();
  const groups = Object.entries(scene.spots).filter(([, all]) => all.length);
  return (
    <Card testID="note-spots">
      <Heading>{t('note.spots')}</Heading>
      {!groups.length && (
        <AppText tone="quiet">
          {t(scene.rows.length > 1 ? 'note.noSpots' : 'stage.noLayers')}
        </AppText>
      )}
      {groups.map(([name, spots]) => (
        <View key={name} style={styles.group}>
          <AppText bold size={14} tone="quiet">
            {t(`count.${name}`, {count: spots.length})}
          </AppText>
          {spots.map((spot, index) => (
            <View key={index} style={styles.spot}>
              <Icon name={spot.kind} size={20} />
              <AppText size={15} style={styles.cause}>
                {spotCause(scene, spot, t)}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  group: {gap: 8},
  spot: {flexDirection: 'row', gap: 10},
  cause: {flex: 1},
});

export default SpotList;
