import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/services-context';
import { createThemedStyles } from '../theme/theme-context';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { CardColorContext } from './card';
import { IconButton } from './icon-button';
import { useSheetRegistration } from './sheet-provider';
import { TextInputContext } from './text-field';
import { useBackHandler } from './use-back-handler';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

/**
 * A bottom sheet as tall as its content, which scrolls when it does not fit. children render in a
 * portal: they see the app's providers but not the screen's, and a text input's state belongs
 * inside them.
 */
export function Sheet({ isOpen, onClose, ...contentProps }) {
  // Each opening mounts a new modal, so reopening during the closing animation cannot be lost.
  const [opening, setOpening] = useState({ isOpen: false, count: 0 });
  if (opening.isOpen !== isOpen) {
    setOpening({ isOpen, count: isOpen ? opening.count + 1 : opening.count });
  }
  useSheetRegistration(isOpen);
  useBackHandler(isOpen, onClose);

  if (opening.count === 0) {
    return null;
  }
  return <SheetModal key={opening.count} isOpen={isOpen} onClose={onClose} {...contentProps} />;
}

function SheetModal({
  isOpen,
  onClose,
  title,
  subtitle,
  leading,
  isContentPanEnabled = true,
  children,
}) {
  const { SheetTextInput } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef(null);
  // A closing modal no longer receives new props, so its onDismiss reads this instead of isOpen.
  const isOpenRef = useRef(isOpen);

  useEffect(() => {
    isOpenRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current.present();
    } else {
      modalRef.current.dismiss();
    }
  }, [isOpen]);

  const marginHorizontal = Math.max((width - MAX_CONTENT_WIDTH) / 2, insets.left, insets.right);
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      enableContentPanningGesture={isContentPanEnabled}
      handleComponent={SheetHandle}
      keyboardBlurBehavior="restore"
      onDismiss={() => isOpenRef.current && onClose()}
      stackBehavior="push"
      style={{ marginHorizontal }}
      topInset={insets.top + SPACING.sm}
    >
      <BottomSheetScrollView
        alwaysBounceVertical={isContentPanEnabled}
        keyboardShouldPersistTaps="handled"
      >
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            !isOpen && styles.closing,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <CardColorContext value="background">
            <TextInputContext value={SheetTextInput}>
              <SheetHeader title={title} subtitle={subtitle} leading={leading} onClose={onClose} />
              {children}
            </TextInputContext>
          </CardColorContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHeader({ title, subtitle, leading, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        color="textPrimary"
        label={t('common.close')}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

// The library's own parts carry English accessibility labels; the Close button replaces them.
function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  closing: { pointerEvents: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  closeButton: { marginRight: -SPACING.sm },
}));
