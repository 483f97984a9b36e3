import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { RADIUS } from '../theme/tokens';

/** The key of the theme color that stands out from the container: sheets and dialogs override it. */
export const CardColorContext = createContext('surface');

export function useCardColor() {
  return useTheme().colors[useContext(CardColorContext)];
}

export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, { backgroundColor: useCardColor() }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
