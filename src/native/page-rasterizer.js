import { fromBase64 } from '@exodus/bytes/base64.js';
import { NativeModules } from 'react-native';
import { rethrowWithCode } from './native-error';

const { PageRasterizerModule } = NativeModules;

const rethrowRenderError = rethrowWithCode('render-error');

function buildRequest({ path, pageIndex, crop = null, pixelWidth, pixelHeight }) {
  return {
    path,
    pageIndex,
    crop,
    pixelWidth: Math.round(pixelWidth),
    pixelHeight: Math.round(pixelHeight),
  };
}

export const pageRasterizer = {
  renderImage: ({ outputPath, ...options }) =>
    PageRasterizerModule.renderImage(buildRequest(options), outputPath).catch(rethrowRenderError),

  async renderGrayPixels(options) {
    const request = buildRequest(options);
    const base64 = await PageRasterizerModule.renderGrayPixels(request).catch(rethrowRenderError);
    return { width: request.pixelWidth, height: request.pixelHeight, pixels: fromBase64(base64) };
  },
};
