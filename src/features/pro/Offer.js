import RestoreButton from '../../components/RestoreButton';
import {useIsAskingStore, usePurchase} from '../../store/purchaseStore';
import Plan from './Plan';

const Offer = ({products}) => {
  const isAsking = useIsAskingStore();
  const {openOrder, purchase} = usePurchase();
  return (
    <>
      {products.map(product => (
        <Plan
          key={product.id}
          product={product}
          disabled={
            isAsking || (openOrder !== null && openOrder !== product.id)
          }
          onBuy={() => purchase(product.id)}
        />
      ))}
      <RestoreButton testID="restore" fill="card" />
    </>
  );
};

export default Offer;
