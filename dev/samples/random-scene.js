// Varied scenes for photographPaper (desk-photo.js), to measure corner finding.
import { DESKS } from './desk-photo';
import { createRandomGenerator } from './sample-canvas';

const SIZE = { width: 1200, height: 1600 };
const LETTER_CORNERS_INCHES = [
  [-4.25, -5.5],
  [4.25, -5.5],
  [4.25, 5.5],
  [-4.25, 5.5],
];

function rotatePair([first, second], angle) {
  return [
    first * Math.cos(angle) - second * Math.sin(angle),
    first * Math.sin(angle) + second * Math.cos(angle),
  ];
}

/** Projects a Letter sheet through a tilted pinhole camera. The frame can cut it. */
function generateQuad(generateBetween) {
  const [roll, pitch, yaw] = [0.3, 0.45, 0.25].map(limit => generateBetween(-limit, limit));
  const focalLength = generateBetween(0.55, 0.7) * Math.hypot(SIZE.width, SIZE.height);
  const distance = (11 * focalLength) / (generateBetween(0.55, 0.88) * SIZE.height);
  const centerX = generateBetween(0.42, 0.58) * SIZE.width;
  const centerY = generateBetween(0.38, 0.62) * SIZE.height;
  return LETTER_CORNERS_INCHES.map(corner => {
    const [rolledX, rolledY] = rotatePair(corner, roll);
    const [y, pitchedZ] = rotatePair([rolledY, 0], pitch);
    const [x, z] = rotatePair([rolledX, pitchedZ], yaw);
    const scale = focalLength / (distance + z);
    return { x: centerX + x * scale, y: centerY + y * scale };
  });
}

/** A phone's or an arm's shadow, which enters from outside the frame. */
function generateShadow(generateBetween) {
  const angle = generateBetween(0, 2 * Math.PI);
  const [start, halfWidth] = [generateBetween(-100, 400), generateBetween(120, 900)];
  const level = Math.round(generateBetween(110, 200));
  const points = [
    [start, -halfWidth],
    [SIZE.height, -halfWidth],
    [SIZE.height, halfWidth],
    [start, halfWidth],
  ]
    .map(pair => rotatePair(pair, angle))
    .map(([x, y]) => ({ x: x + SIZE.width / 2, y: y + SIZE.height / 2 }));
  const blurRadius = 2 ** generateBetween(1, 6);
  return { points, color: `rgb(${level}, ${level + 3}, ${level + 12})`, blurRadius };
}

export function generateScene(seed, deskName) {
  const generateNumber = createRandomGenerator(seed);
  const generateBetween = (min, max) => min + (max - min) * generateNumber();
  return {
    seed,
    size: SIZE,
    desk: DESKS[deskName],
    quad: generateQuad(generateBetween),
    shadows: [generateShadow(generateBetween)],
  };
}
