import { StyleSheet, View } from 'react-native';

/** Content that an overlay can cover. While isCovered, screen readers cannot reach it. */
export function CoveredLayer({ isCovered, children }) {
  // Without collapsable={false}, toggling aria-hidden would create and destroy the native view.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
