import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS } from '../../theme/tokens';

/** A card that stays white in every theme, as the page that the ink is meant for does. */
export function PaperCard({ style, ...viewProps }) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
}));
