import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './icon';
import { Touchable } from './touchable';

export function IconButton({ icon, label, color = 'accent', size, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
