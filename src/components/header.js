import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Touchable } from './touchable';

/** The bar behind the status bar, as one row. Header is the usual arrangement of it. */
export function HeaderBar({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

/** A centered title between two slots. The left slot goes back unless it is given. */
export function Header({ title, left = <HeaderBackButton />, right }) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.slot}>{left}</View>
      {Boolean(title) && (
        <HeaderText role="heading" variant="heading" style={styles.title}>
          {title}
        </HeaderText>
      )}
      <View style={[styles.slot, styles.rightSlot]}>{right}</View>
    </HeaderBar>
  );
}

export function HeaderText(textProps) {
  return (
    <AppText
      color="onHeader"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...textProps}
    />
  );
}

export function HeaderIconButton(iconButtonProps) {
  return <IconButton color="onHeader" size={26} {...iconButtonProps} />;
}

export function HeaderTextButton({ label, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.textButton} {...touchableProps}>
      <HeaderText variant="detail" weight="medium">
        {label}
      </HeaderText>
    </Touchable>
  );
}

export function HeaderBackButton(iconButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderIconButton
      icon="chevron-left"
      size={30}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...iconButtonProps}
    />
  );
}

export function HeaderCloseButton(iconButtonProps) {
  const { t } = useTranslation();
  return <HeaderBackButton icon="close" size={26} label={t('common.close')} {...iconButtonProps} />;
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.header },
  row: { height: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  slot: { flex: 1, minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  rightSlot: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, marginHorizontal: SPACING.xs },
  textButton: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
}));
