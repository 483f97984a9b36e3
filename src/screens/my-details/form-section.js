import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Card, CardColorContext } from '../../components/card';
import { Icon } from '../../components/icon';
import { SPACING } from '../../theme/tokens';

export function FormSection({ icon, title, children }) {
  return (
    <Card style={styles.section}>
      <View style={styles.header}>
        <Icon name={icon} color="accent" />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <CardColorContext value="background">{children}</CardColorContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
