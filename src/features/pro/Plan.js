import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import {useTranslator} from '../../hooks/useTranslator';

const Plan = ({product: {kind, price}, disabled, onBuy}) => {
  const t = useTranslator();
  return (
    <Card style={styles.plan}>
      <View style={styles.terms}>
        <Heading>{t(`pro.${kind}`)}</Heading>
        <AppText size={14} tone="quiet">
          {t(`pro.${kind}Detail`)}
        </AppText>
      </View>
      <Button
        testID={`buy-${kind}`}
        label={t('pro.buy', {price})}
        disabled={disabled}
        style={styles.buy}
        onPress={onBuy}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  buy: {maxWidth: '100%'},
  terms: {flexGrow: 1, flexBasis: 130},
});

export default Plan;
