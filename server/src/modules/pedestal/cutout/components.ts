import { getColumn, getIndex, getRow, PIXEL_COUNT, type Plane } from './plane.js';

/** The pixel indices of one connected area of a binary mask. */
export type Component = number[];

/** Flood-fills from `startIndex`, diagonals included, and clears those pixels in `unvisited`. */
function takeComponent(unvisited: Plane, startIndex: number): Component {
  const component = [startIndex];
  unvisited[startIndex] = 0;
  for (const index of component) {
    for (let row = getRow(index) - 1; row <= getRow(index) + 1; row++) {
      for (let column = getColumn(index) - 1; column <= getColumn(index) + 1; column++) {
        const neighborIndex = getIndex(column, row);
        if (unvisited[neighborIndex] === 0) continue;
        unvisited[neighborIndex] = 0;
        component.push(neighborIndex);
      }
    }
  }
  return component;
}

export function findComponents(mask: Plane): Component[] {
  const unvisited = mask.slice();
  const components: Component[] = [];
  for (let index = 0; index < PIXEL_COUNT; index++) {
    if (unvisited[index] === 1) components.push(takeComponent(unvisited, index));
  }
  return components;
}

export function eraseComponents(mask: Plane, components: Component[]): Plane {
  const output = mask.slice();
  for (const index of components.flat()) output[index] = 0;
  return output;
}
