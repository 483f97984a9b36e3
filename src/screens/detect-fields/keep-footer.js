import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ViewportFooter } from '../../canvas/viewport-footer';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { useToast } from '../../components/toast-provider';
import { useProGate } from '../../components/use-pro-gate';
import { addPlacements } from '../../model/placements';
import { editDraft } from '../../state/draft-slice';
import { revealRequested } from '../../state/editor-slice';
import { selectIsProOwned } from '../../state/entitlement-slice';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';
import { createFirstFieldRequest } from './first-field-request';

/** Counts placements and adds them to the draft, which needs Pro. */
export function KeepFooter({ placements, isSearching, visiblePageId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const checkProGate = useProGate();
  const ensureEditable = useEnsureEditable();
  const isProOwned = useSelector(selectIsProOwned);
  const count = placements.length;

  async function keepFields() {
    // After a first tap has closed the screen, a second one must not add the fields again.
    if (
      checkProGate({ feature: 'detection' }) &&
      (await ensureEditable()) &&
      navigation.isFocused()
    ) {
      dispatch(editDraft(draft => addPlacements(draft, placements)));
      dispatch(revealRequested(createFirstFieldRequest(placements, visiblePageId)));
      navigation.goBack();
      showToast(t('detection.kept', { count }));
    }
  }

  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  const status = (
    <>
      <AppText variant="heading" {...textProps}>
        {isSearching && count === 0
          ? t('detection.noFieldsYet')
          : t('detection.fieldCount', { count })}
      </AppText>
      <AppText variant="caption" color="textSecondary" {...textProps}>
        {t(isProOwned ? 'detection.adjustLater' : 'detection.previewIsFree')}
      </AppText>
    </>
  );
  return (
    <ViewportFooter status={status}>
      <Button
        label={t(isProOwned ? 'detection.keep' : 'detection.keepWithPro')}
        isDisabled={count === 0}
        onPress={keepFields}
      />
    </ViewportFooter>
  );
}
