export function ReviewEffects(): null {
  return null;
}
