import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useContentStyle } from '../../components/screen';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';

/**
 * A picture with its controls (children) and main action below it, or beside it in landscape.
 * renderPreview({ width, height }) draws the picture in the space that they leave.
 */
export function PreviewLayout({ renderPreview, action, children }) {
  const { width, height } = useWindowDimensions();
  const { paddingLeft, paddingRight, paddingBottom } = useContentStyle();
  const [previewSize, setPreviewSize] = useState(null);
  const isLandscape = width > height;

  function measurePreview({ nativeEvent: { layout } }) {
    setPreviewSize(layout.height > 0 ? { width: layout.width, height: layout.height } : null);
  }

  return (
    <View
      style={[
        styles.layout,
        isLandscape && styles.row,
        { paddingLeft, paddingRight, paddingBottom },
      ]}
    >
      <View testID="preview-area" onLayout={measurePreview} style={styles.previewArea}>
        <View style={styles.preview}>{previewSize && renderPreview(previewSize)}</View>
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.controls}>
          {children}
        </ScrollView>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingTop: SPACING.md, rowGap: SPACING.md, columnGap: SPACING.lg },
  row: { flexDirection: 'row' },
  previewArea: { flex: 1 },
  preview: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  sidePanel: { width: 360, gap: SPACING.sm },
  bottomPanel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '60%',
    alignSelf: 'center',
    gap: SPACING.sm,
  },
  controls: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
