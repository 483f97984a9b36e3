import { StyleSheet, View } from 'react-native';
import { ScreenFooter } from '../components/screen';
import { createThemedStyles } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';

/** A bar below the pages. status is above children, or beside them in a wide window. */
export function ViewportFooter({ status, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScreenFooter>
        <View style={styles.row}>
          <View style={styles.cell}>{status}</View>
          <View style={styles.cell}>{children}</View>
        </View>
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: 280, maxWidth: '100%' },
}));
