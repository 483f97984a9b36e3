// SkSL programs. Colors are premultiplied.
import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import memoize from 'lodash/memoize';
import { renderImage } from './render-surface';
import { getImageSize } from './skia-images';

/** Keeps the pixels that can be paper, lit or shaded. Dark or colored print becomes transparent. */
export const PAPER_MASK_SHADER = `
  uniform shader image;
  uniform float3 paperColor;

  half4 main(float2 point) {
    half4 color = image.eval(point);
    half3 ratio = color.rgb / paperColor;
    half brightness = max(ratio.r, max(ratio.g, ratio.b));
    half saturation = 1 - min(ratio.r, min(ratio.g, ratio.b)) / max(brightness, 0.01);
    return color * smoothstep(0.22, 0.3, brightness) * (1 - smoothstep(0.28, 0.38, saturation));
  }`;

// Dividing a photo by the color of the bare paper around each point cancels shadows and tint.
const REFLECTANCE_SOURCE = `
  uniform shader image;
  uniform shader lightMap;
  uniform float2 lightMapScale;

  half3 getReflectance(float2 point) {
    half4 color = image.eval(point);
    return color.rgb / max(lightMap.eval(point * lightMapScale).rgb, 0.02) + (1 - color.a);
  }

  half3 getCleanColor(float2 point) {
    const half BLACK_LEVEL = 0.1;
    const half WHITE_LEVEL = 0.92;
    half3 color = saturate((getReflectance(point) - BLACK_LEVEL) / (WHITE_LEVEL - BLACK_LEVEL));
    // The curve darkens thin rules and pencil, which a camera records as light gray.
    return color * (0.4 + 0.6 * color);
  }`;

export const CLEAN_SHADER = `${REFLECTANCE_SOURCE}
  half4 main(float2 point) {
    return half4(getCleanColor(point), 1);
  }`;

/** The threshold is a short ramp, which keeps the outlines of letters smooth. */
export const BLACK_AND_WHITE_SHADER = `${REFLECTANCE_SOURCE}
  half4 main(float2 point) {
    half luminance = dot(getReflectance(point), half3(0.3, 0.59, 0.11));
    return half4(half3(smoothstep(0.6, 0.86, luminance)), 1);
  }`;

/** On white, the result has the clean color. Paper is transparent and solid ink is opaque. */
export const TRANSPARENT_PAPER_SHADER = `${REFLECTANCE_SOURCE}
  half4 main(float2 point) {
    half3 color = getCleanColor(point);
    half alpha = saturate(1.25 * (1 - min(color.r, min(color.g, color.b))));
    return half4(color - (1 - alpha), alpha);
  }`;

export const OPAQUE_COLOR_SHADER = `
  uniform shader image;
  uniform shader background;

  half4 main(float2 point) {
    half4 color = image.eval(point);
    return color.a > 0.05 ? color / color.a : background.eval(point);
  }`;

function createImageShader(image) {
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
}

const compileEffect = memoize(source => Skia.RuntimeEffect.Make(source));

/**
 * Returns the output of source at the size of the first image. images and uniforms (a flat list of
 * numbers) are in the order in which source declares them.
 */
export function renderShader(source, images, uniforms) {
  return renderImage(getImageSize(images[0]), (canvas, paint, track) => {
    const imageShaders = images.map(image => track(createImageShader(image)));
    paint.setShader(track(compileEffect(source).makeShaderWithChildren(uniforms, imageShaders)));
    canvas.drawPaint(paint);
  });
}
