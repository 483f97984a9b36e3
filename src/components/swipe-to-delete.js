import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../theme/theme-context';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

/** A leftward swipe calls onDelete, and the row slides back when its promise has settled. */
export function SwipeToDelete({ onDelete, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function handleOpen() {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      containerStyle={[styles.container, isSwiping && styles.swipedContainer]}
      renderRightActions={renderDeleteLabel}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      <View collapsable={false} style={isSwiping && styles.swipedContent}>
        {children}
      </View>
    </ReanimatedSwipeable>
  );
}

const renderDeleteLabel = () => <DeleteLabel />;

function DeleteLabel() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={useStyles().label}>
      <Icon name="trash-can-outline" color="surface" />
      <AppText variant="label" weight="semibold" color="surface">
        {t('common.delete')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { borderRadius: RADIUS.card },
  swipedContainer: { backgroundColor: colors.danger },
  swipedContent: { pointerEvents: 'none' },
  label: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
}));
