import { Image, View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';
import { Icon } from './icon';

/** White paper that shows the result of useRenderedUri. */
export function PaperImage({ uri, hasFailed, width, height, style }) {
  const styles = useStyles();
  const size = { width, height };
  return (
    <View style={[styles.paper, size, style]}>
      {Boolean(uri) && (
        <Image
          testID="page-image"
          source={{ uri }}
          resizeMode="stretch"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={size}
        />
      )}
      {hasFailed && <Icon name="file-alert-outline" color="paperInkSecondary" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  paper: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.paper },
}));
