import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { listInitials } from '../../model/signatures';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS } from '../../theme/tokens';

/** Returns the initials of the first and last words of name. */
export function getMonogram(name) {
  const [firstInitial = '', ...otherInitials] = listInitials(name);
  return firstInitial + (otherInitials.at(-1) ?? '');
}

export function SignerAvatar({ name, size }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        weight="bold"
        color="onHighlight"
        allowFontScaling={false}
        style={{ fontSize: 0.38 * size, lineHeight: 0.5 * size }}
      >
        {getMonogram(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlight,
  },
}));
