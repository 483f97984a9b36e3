// The preview's entry point, and the counterpart of index.js.
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import fontCatalog from '../src/fonts/font-catalog.json';

async function registerFont(family, url) {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

const bundledFonts = Object.values(fontCatalog).flatMap(Object.values);
const [canvasKit] = await Promise.all([
  initializeCanvasKit({ locateFile: () => canvasKitUrl }),
  registerFont('MaterialDesignIcons', iconFontUrl),
  ...bundledFonts.map(({ name }) => registerFont(name, `/fonts/${name}.ttf`)),
]);

// Skia reads this global when it is first imported.
globalThis.CanvasKit = canvasKit;
const { mountApp } = await import('./mount-app');
await mountApp(document.getElementById('root'));
