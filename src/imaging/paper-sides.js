// A sheet's sides are four lines (edge-lines.js): top, right, bottom and left, with inward normals.
import maxBy from 'lodash/maxBy';
import { getDistance } from '../page-layout/distance';
import { getFocalLength } from './perspective';

export const getOffset = (angle, { x, y }) => x * Math.cos(angle) + y * Math.sin(angle);

/** Returns a point's coordinate along a side. It increases clockwise around the paper. */
export const getPosition = (angle, { x, y }) => x * Math.sin(angle) - y * Math.cos(angle);

export function intersectLines(first, second) {
  const sine = Math.sin(second.angle - first.angle);
  return {
    x: (first.offset * Math.sin(second.angle) - second.offset * Math.sin(first.angle)) / sine,
    y: (second.offset * Math.cos(first.angle) - first.offset * Math.cos(second.angle)) / sine,
  };
}

export function getCorners(sides) {
  return sides.map((side, index) => intersectLines(sides.at(index - 1), side));
}

const crossVectors = ([a, b, c], [x, y, z]) => [b * z - c * y, c * x - a * z, a * y - b * x];

/**
 * Returns a line to replace sides[index], which is the photo's frame. On the desk, the line is
 * parallel to the opposite side, so the page comes out straight. It cuts off nothing visible.
 */
export function estimateHiddenSide(sides, index, photoSize) {
  const center = { x: photoSize.width / 2, y: photoSize.height / 2 };
  const focalLength = getFocalLength(photoSize);
  // Each side and the camera span a plane. These are the planes' normals.
  const [previous, opposite, next] = [1, 2, 3].map(distance => {
    const { angle, offset } = sides.at(index - distance);
    return [Math.cos(angle), Math.sin(angle), (getOffset(angle, center) - offset) / focalLength];
  });
  const direction = crossVectors(crossVectors(previous, next), opposite);

  const corners = getCorners(sides);
  const lines = [corners[index], corners[(index + 1) % 4]].map(corner => {
    const ray = [corner.x - center.x, corner.y - center.y, focalLength];
    const [normalX, normalY] = crossVectors(direction, ray);
    const inwardSign = Math.sign(getOffset(sides[index].angle, { x: normalX, y: normalY }));
    const angle = Math.atan2(inwardSign * normalY, inwardSign * normalX);
    return { angle, offset: getOffset(angle, corner) };
  });
  const oppositeCorner = corners.at(index - 1);
  const getSideLength = line =>
    getDistance(oppositeCorner, intersectLines(sides.at(index - 1), line));
  return maxBy(lines, getSideLength);
}
