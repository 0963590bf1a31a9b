import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {LISTINGS, THEMES} from '../../data/catalogue';
import {useTranslator} from '../../hooks/useTranslator';

const Benefits = () => {
  const t = useTranslator();
  const benefits = {
    stage: t('pro.layers'),
    library: t('pro.phrases', {total: LISTINGS.length, themes: THEMES.length}),
  };
  return (
    <Card>
      {Object.entries(benefits).map(([icon, text]) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
});

export default Benefits;
