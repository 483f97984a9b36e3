import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** A row of a ListGroup. It is a button when onPress is given. leading and trailing are elements. */
export function ListRow({
  label,
  labelWeight,
  description,
  leading,
  trailing,
  trailingIcon,
  isDestructive = false,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Container style={styles.row} {...containerProps}>
      {leading}
      <View style={styles.text}>
        <AppText color={color} weight={labelWeight}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
});
