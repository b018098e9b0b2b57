export function PatternsScreen(): null {
  return null;
}
