import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Card } from './card';

export function SectionTitle({ children }) {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

/** A card of rows with separators, with an optional title above it and footnote below it. */
export function ListGroup({ title, footnote, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </View>
        ))}
      </Card>
      {Boolean(footnote) && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
  footnote: { marginHorizontal: SPACING.xs },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACING.lg,
    backgroundColor: colors.border,
  },
}));
