import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { ScreenContent, ScreenFooter } from '../../components/screen';
import { SPACING } from '../../theme/tokens';

/** The heading, scrolling content and buttons of one step. There is no Back without onBack. */
export function StepLayout({ caption, title, help, error, nextLabel, onBack, onNext, children }) {
  const { t } = useTranslation();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScreenContent>
        <View style={styles.heading}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {help}
          </AppText>
        </View>
        {children}
      </ScreenContent>
      <ScreenFooter>
        {Boolean(error) && <Notice tone="danger" message={error} />}
        <View style={styles.buttons}>
          {onBack && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <Button label={nextLabel} onPress={onNext} style={styles.next} />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, margin: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  back: { minWidth: '30%' },
  next: { flex: 1 },
});
