import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../components/use-back-handler';
import { createThemedStyles } from '../../theme/theme-context';
import { SPACING } from '../../theme/tokens';
import { PAD_TOOLBAR_HEIGHT, PadTextButton, PadToolbar } from './drawing-pad';
import { InkCanvas } from './ink-canvas';
import { PaperCard } from './paper-card';

/**
 * A pad along the screen's long side. In an upright window it is drawn sideways, so it also works
 * when the device's rotation is locked.
 */
export function WidePad({ drawing, ink, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const isRotated = height > width;
  useBackHandler(true, onClose);

  // A view turns about its center, which is put on the middle of the right edge's strip.
  const rotatedToolbarFrame = {
    width: height,
    top: (height - PAD_TOOLBAR_HEIGHT) / 2,
    right: (PAD_TOOLBAR_HEIGHT - height) / 2,
  };
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <PaperCard
        onLayout={event => setLayout(event.nativeEvent.layout)}
        style={[styles.card, isRotated && styles.rotatedCard]}
      >
        <PadToolbar
          drawing={drawing}
          style={isRotated && [styles.rotatedToolbar, rotatedToolbarFrame]}
        >
          <PadTextButton label={t('common.done')} onPress={onClose} />
        </PadToolbar>
        <InkCanvas drawing={drawing} ink={ink} isRotated={isRotated} />
      </PaperCard>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
  card: { flex: 1, margin: SPACING.sm },
  rotatedCard: { paddingRight: PAD_TOOLBAR_HEIGHT },
  rotatedToolbar: { position: 'absolute', transform: [{ rotate: '90deg' }] },
}));
