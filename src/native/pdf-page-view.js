import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { wrapNativeError } from './native-error';
import { getFileUri } from './paths';

const FIT_WIDTH = 0;

// The native view reloads its file when any prop changes, so an ancestor does the zooming.
const STATIC_PAGE_PROPS = {
  page: 1,
  singlePage: true,
  spacing: 0,
  fitPolicy: FIT_WIDTH,
  minScale: 1,
  maxScale: 1,
  enableAnnotationRendering: false,
  enableTextSelection: false,
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
  renderActivityIndicator: () => null,
};

export function PdfPageView({ path, width, height, onLoad, onError }) {
  return (
    <View pointerEvents="none">
      <Pdf
        // On a resize, iOS sets the new scale before it widens the old scale limits.
        key={`${width}x${height}`}
        {...STATIC_PAGE_PROPS}
        source={{ uri: getFileUri(path) }}
        style={[styles.page, { width, height }]}
        onLoadComplete={() => onLoad?.()}
        onError={cause => onError?.(wrapNativeError('render-error', cause))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The library's gray background would hide the page image underneath while the file loads.
  // Android treats 'transparent' as no background, for which the native view paints white.
  page: { backgroundColor: '#ffffff00' },
});
