import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Header, HeaderCloseButton, HeaderTextButton } from '../../components/header';
import { Icon } from '../../components/icon';
import { Notice } from '../../components/notice';
import { Screen, ScreenFooter, useContentStyle } from '../../components/screen';
import { useToast } from '../../components/toast-provider';
import { buyPro, loadPrice, restorePro, selectBilling } from '../../state/billing-slice';
import { selectIsProOwned } from '../../state/entitlement-slice';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { describeOutcome } from './describe-outcome';
import { ProFeatureList } from './pro-feature-list';
import { PurchaseButton } from './purchase-button';

/** route.params.feature is the gate that led here, if one did. */
export function ProScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const dispatch = useDispatch();
  const showToast = useToast();
  const scrollViewRef = useRef(null);
  const isProOwned = useSelector(selectIsProOwned);
  const { activeRequest } = useSelector(selectBilling);

  useEffect(() => {
    if (!isProOwned) {
      dispatch(loadPrice());
    }
  }, [dispatch, isProOwned]);

  async function sendStoreRequest(request) {
    const description = describeOutcome(t, await dispatch(request));
    if (!description) {
      return;
    }
    if (navigation.isFocused()) {
      scrollViewRef.current?.scrollTo({ y: 0 });
      AccessibilityInfo.announceForAccessibility(description.title);
    } else {
      showToast(description.title);
    }
  }

  const restoreButton = (
    <HeaderTextButton
      label={t('pro.restore')}
      isDisabled={activeRequest !== null}
      onPress={() => sendStoreRequest(restorePro())}
    />
  );
  return (
    <Screen testID="pro-screen">
      <Header left={<HeaderCloseButton />} right={!isProOwned && restoreButton} />
      <ScrollView ref={scrollViewRef} bounces={false}>
        <View style={styles.hero}>
          <Icon name="fountain-pen-tip" size={48} color="highlight" />
          <AppText role="heading" variant="display" color="onHeader" align="center">
            {t('pro.title')}
          </AppText>
          <AppText variant="detail" color="onHeaderSecondary" align="center">
            {t('pro.subtitle')}
          </AppText>
        </View>
        <View style={[contentStyle, styles.content]}>
          <StatusNotice feature={route.params?.feature} />
          <ProFeatureList />
        </View>
      </ScrollView>
      <ScreenFooter>
        {isProOwned ? (
          <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
        ) : (
          <PurchaseButton onBuy={() => sendStoreRequest(buyPro())} />
        )}
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t(activeRequest ? 'pro.keepWorking' : 'pro.alwaysFree')}
        </AppText>
      </ScreenFooter>
    </Screen>
  );
}

function StatusNotice({ feature }) {
  const { t } = useTranslation();
  const isProOwned = useSelector(selectIsProOwned);
  const { outcome } = useSelector(selectBilling);
  const description = describeOutcome(t, isProOwned ? 'purchased' : outcome);
  if (description) {
    return <Notice {...description} />;
  }
  return feature ? <Notice icon="lock-outline" message={t(`pro.reasons.${feature}`)} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
    backgroundColor: colors.header,
  },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
}));
