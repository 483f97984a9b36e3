import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import { createId } from '../model/create-id';
import { useServices } from '../services/services-context';
import { ScaledBox } from './page-anchor';

// A crop only sharpens what is already shown, and each launch empties the cache, so a failure to
// render or remove one needs no handling.
function removeCropFile(fileSystem, path) {
  fileSystem.removePath(path).catch(noop);
}

function CropImage({ camera, frame, crop: { path, rect, scale }, onLoad }) {
  const { fileSystem } = useServices();
  useEffect(() => () => removeCropFile(fileSystem, path), [fileSystem, path]);
  return (
    <ScaledBox camera={camera} frame={frame} box={rect} layoutScale={scale} style={styles.crop}>
      <Image
        source={{ uri: fileSystem.getFileUri(path) }}
        resizeMode="stretch"
        // Android otherwise halves an image with a side over 2,048 pixels.
        resizeMethod="none"
        fadeDuration={0}
        onLoad={onLoad}
        style={StyleSheet.absoluteFill}
        testID="sharp-crop"
      />
    </ScaledBox>
  );
}

/** Shows rect of a zoomed page at the screen's resolution. scale is screen points per page point. */
export function SharpCrop({ camera, frame, pdfPath, rect, scale }) {
  const { fileSystem, pageRasterizer } = useServices();
  // The previous crop stays below the newest until that one has loaded.
  const [crops, setCrops] = useState([]);

  useEffect(() => {
    let isLatest = true;
    const path = `${pdfPath}-${createId()}.jpg`;
    const pixelsPerPoint = scale * PixelRatio.get();

    function showCrop() {
      if (isLatest) {
        setCrops(previous => [...previous, { path, rect, scale }]);
      } else {
        removeCropFile(fileSystem, path);
      }
    }

    pageRasterizer
      .renderImage({
        path: pdfPath,
        pageIndex: 0,
        crop: rect,
        pixelWidth: Math.ceil(rect.width * pixelsPerPoint),
        pixelHeight: Math.ceil(rect.height * pixelsPerPoint),
        outputPath: path,
      })
      .then(showCrop, noop);
    return () => {
      isLatest = false;
    };
  }, [fileSystem, pageRasterizer, pdfPath, rect, scale]);

  function dropCropsBefore(crop) {
    setCrops(previous => {
      const index = previous.indexOf(crop);
      return index > 0 ? previous.slice(index) : previous;
    });
  }

  return crops.map(crop => (
    <CropImage
      key={crop.path}
      camera={camera}
      frame={frame}
      crop={crop}
      onLoad={() => dropCropsBefore(crop)}
    />
  ));
}

const styles = StyleSheet.create({ crop: { pointerEvents: 'none' } });
