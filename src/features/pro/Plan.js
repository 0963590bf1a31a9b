import {View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import {useTranslator} from '../../hooks/useTranslator';

const Plan = ({product: {kind, price}, disabled, onBuy}) => {
  const t = useTranslator();
  return (
    <Card>
      <View>
        <Heading>{t(`pro.${kind}`)}</Heading>
        <AppText size={14} tone="quiet">
          {t(`pro.${kind}Detail`)}
        </AppText>
      </View>
      <Button
        testID={`buy-${kind}`}
        label={t('pro.buy', {price})}
        disabled={disabled}
        onPress={onBuy}
      />
    </Card>
  );
};

export default Plan;
