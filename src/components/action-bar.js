import clamp from 'lodash/clamp';
import { Children, createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme-context';
import {
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  SPACING,
  TEXT_VARIANTS,
} from '../theme/tokens';
import { AppText } from './app-text';
import { ProBadge } from './badge';
import { Icon } from './icon';
import { Touchable } from './touchable';

// Below this width an item's label gets smaller, so that seven tools fit on a small phone.
const FULL_LABEL_ITEM_WIDTH = 56;
const MaxLabelScaleContext = createContext(1);

/** The row of ActionBarItem elements under a header. */
export function ActionBar({ children, style, ...viewProps }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const itemWidth = useWindowDimensions().width / Children.toArray(children).length;
  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right }, style]}>
      <View style={styles.row} {...viewProps}>
        <MaxLabelScaleContext value={itemWidth / FULL_LABEL_ITEM_WIDTH}>
          {children}
        </MaxLabelScaleContext>
      </View>
    </View>
  );
}

export function ActionBarItem({
  icon,
  label,
  isActive = false,
  hasProBadge = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const maxLabelScale = useContext(MaxLabelScaleContext);
  return (
    <Touchable aria-label={label} aria-selected={isActive} style={styles.item} {...touchableProps}>
      <View>
        <Icon name={icon} size={26} color="accent" />
        {hasProBadge && <ProBadge style={styles.badge} />}
      </View>
      <AppText
        variant="label"
        weight={isActive ? 'bold' : 'medium'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={clamp(maxLabelScale, 1, MAX_BAR_FONT_SCALE)}
        style={{ fontSize: TEXT_VARIANTS.label.fontSize * Math.min(maxLabelScale, 1) }}
      >
        {label}
      </AppText>
      {isActive && <View style={styles.underline} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  row: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  item: {
    flex: 1,
    minWidth: MIN_TOUCH_TARGET,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: { position: 'absolute', top: -6, left: 14 },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: '16%',
    right: '16%',
    height: SPACING.xs,
    borderRadius: 2,
    backgroundColor: colors.indicator,
  },
}));
