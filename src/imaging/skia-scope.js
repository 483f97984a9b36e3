/**
 * Returns run(track), and then disposes each Skia object that was passed to track. The garbage
 * collector would release the pixel buffers too late to process photos one after another.
 */
export function runInSkiaScope(run) {
  const skiaObjects = [];
  try {
    return run(skiaObject => {
      skiaObjects.push(skiaObject);
      return skiaObject;
    });
  } finally {
    skiaObjects.reverse().forEach(skiaObject => skiaObject.dispose());
  }
}
