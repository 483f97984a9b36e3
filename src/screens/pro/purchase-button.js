import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { loadPrice, selectBilling } from '../../state/billing-slice';

export function PurchaseButton({ onBuy }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { priceStatus, localizedPrice, activeRequest } = useSelector(selectBilling);

  if (activeRequest) {
    return <Button label={t(activeRequest === 'buy' ? 'pro.buying' : 'pro.restoring')} isBusy />;
  }
  if (priceStatus === 'loading') {
    return <Button label={t('pro.loadingPrice')} isBusy />;
  }
  if (priceStatus === 'unavailable') {
    return (
      <Button icon="refresh" label={t('pro.reloadPrice')} onPress={() => dispatch(loadPrice())} />
    );
  }
  return <Button label={t('pro.buy', { price: localizedPrice })} onPress={onBuy} />;
}
