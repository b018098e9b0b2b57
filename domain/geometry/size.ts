export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size of `aspectRatio` (width divided by height) within `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
