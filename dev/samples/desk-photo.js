// Simulates a phone's photo of a sheet of paper on a desk.
import { getQuadToRectHomography } from '../../src/imaging/perspective';
import { scaleQuad } from '../../src/imaging/quad';
import { createRandomGenerator, encodeJpeg } from './sample-canvas';

const GRAIN_LINE_COUNT = 260;
const CONTACT_SHADOW_FRACTION = 1 / 320;
const NOISE_LEVELS = 10;
const INK_REFLECTANCE = 0.12;
const PAPER_REFLECTANCE = 0.95;

// Jest resolves a global slowly, and the pixel loops call this millions of times.
const { floor } = Math;

export const DESKS = {
  walnut: { color: '#7a5236', grainOpacity: 0.2 },
  pine: { color: '#e2c79c', grainOpacity: 0.14 },
  black: { color: '#26282c', grainOpacity: 0 },
  lightGray: { color: '#d9d9d6', grainOpacity: 0 },
};

function drawDesk(context, { color, grainOpacity }, generateNumber) {
  const { width, height } = context.canvas;
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  for (let index = 0; index < GRAIN_LINE_COUNT; index++) {
    const baseY = generateNumber() * height;
    const generateY = () => baseY + (generateNumber() - 0.5) * height * 0.04;
    context.strokeStyle = `rgba(58, 30, 10, ${(grainOpacity * generateNumber()).toFixed(3)})`;
    context.lineWidth = 1 + generateNumber() ** 6 * height * 0.04;
    context.beginPath();
    context.moveTo(0, generateY());
    context.bezierCurveTo(width / 3, generateY(), width / 1.5, generateY(), width, generateY());
    context.stroke();
  }
}

function fillPolygon(context, points, { color, blurRadius }) {
  context.save();
  context.globalCompositeOperation = 'multiply';
  context.filter = `blur(${blurRadius}px)`;
  context.fillStyle = color;
  context.beginPath();
  points.forEach(({ x, y }) => context.lineTo(x, y));
  context.fill();
  context.restore();
}

function readImageData(canvas) {
  return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
}

function sampleBilinear(data, width, x, y, channel) {
  const fractionX = x - floor(x);
  const fractionY = y - floor(y);
  const upper = 4 * (floor(y) * width + floor(x)) + channel;
  const lower = upper + 4 * width;
  const upperLevel = data[upper] + (data[upper + 4] - data[upper]) * fractionX;
  const lowerLevel = data[lower] + (data[lower + 4] - data[lower]) * fractionX;
  return upperLevel + (lowerLevel - upperLevel) * fractionY;
}

function drawPaper(context, paperCanvas, quad) {
  const { data: paperData, width: paperWidth, height: paperHeight } = readImageData(paperCanvas);
  const photo = readImageData(context.canvas);
  const { data, width, height } = photo;
  const [a, b, c, d, e, f, g, h, i] = getQuadToRectHomography(quad, paperCanvas);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const paperX = (a * x + b * y + c) / (g * x + h * y + i);
      const paperY = (d * x + e * y + f) / (g * x + h * y + i);
      if (paperX >= 0 && paperY >= 0 && paperX < paperWidth - 1 && paperY < paperHeight - 1) {
        for (let channel = 0; channel < 3; channel++) {
          const level = sampleBilinear(paperData, paperWidth, paperX, paperY, channel);
          data[4 * (y * width + x) + channel] =
            255 * INK_REFLECTANCE + level * (PAPER_REFLECTANCE - INK_REFLECTANCE);
        }
      }
    }
  }
  context.putImageData(photo, 0, 0);
}

function drawLampLight(context) {
  const { width, height } = context.canvas;
  const gradient = context.createRadialGradient(width / 3, 0, 0, width / 3, 0, height * 1.2);
  gradient.addColorStop(0, '#fffaf0');
  gradient.addColorStop(1, '#c4b9a6');
  context.globalCompositeOperation = 'multiply';
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

function addSensorNoise(context, generateNumber) {
  const photo = readImageData(context.canvas);
  const { data } = photo;
  for (let offset = 0; offset < data.length; offset += 4) {
    const noise = (generateNumber() - 0.5) * NOISE_LEVELS;
    data[offset] += noise;
    data[offset + 1] += noise;
    data[offset + 2] += noise;
  }
  context.putImageData(photo, 0, 0);
}

/**
 * Returns a JPEG of size in which paperCanvas appears at quad. desk is one of DESKS, and each of
 * shadows is `{ points, color, blurRadius }`.
 */
export function photographPaper({ createCanvas }, paperCanvas, scene) {
  const { size, quad, desk, shadows, seed = 1 } = scene;
  const generateNumber = createRandomGenerator(seed);
  const canvas = createCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const offset = CONTACT_SHADOW_FRACTION * size.height;
  const contactShadow = quad.map(({ x, y }) => ({ x: x + 0.6 * offset, y: y + offset }));
  drawDesk(context, desk, generateNumber);
  fillPolygon(context, contactShadow, { color: '#999999', blurRadius: offset });
  drawPaper(context, paperCanvas, quad);
  shadows.forEach(({ points, ...style }) => fillPolygon(context, points, style));
  drawLampLight(context);
  addSensorNoise(context, generateNumber);
  return encodeJpeg(canvas, 0.85);
}

/** Returns the same scene at factor times its resolution. */
export function scaleScene(scene, factor) {
  const size = { width: scene.size.width * factor, height: scene.size.height * factor };
  const shadows = scene.shadows.map(shadow => ({
    ...shadow,
    points: scaleQuad(shadow.points, scene.size, size),
    blurRadius: shadow.blurRadius * factor,
  }));
  return { ...scene, size, quad: scaleQuad(scene.quad, scene.size, size), shadows };
}
