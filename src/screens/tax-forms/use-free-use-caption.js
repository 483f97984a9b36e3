import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectRemainingUses } from '../../state/entitlement-slice';

/** Returns what a Pro action costs: "1 free use left", "Pro", or nothing for an owner. */
export function useFreeUseCaption(request) {
  const { t } = useTranslation();
  const count = useSelector(state => selectRemainingUses(state, request));
  if (count === Infinity) {
    return undefined;
  }
  return count > 0 ? t('taxForms.freeUsesLeft', { count }) : t('taxForms.needsPro');
}
