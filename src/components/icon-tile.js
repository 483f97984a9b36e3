import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './icon';

/** An icon on a tinted square, for the leading slot of a ListRow. */
export function IconTile({ name }) {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} size={22} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 38,
    height: 38,
    marginVertical: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceSelected,
  },
}));
