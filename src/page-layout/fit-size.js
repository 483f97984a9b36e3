/** Returns the largest size with the proportions of size that fits in bounds. */
export function fitSize({ width, height }, bounds) {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: width * scale, height: height * scale };
}
