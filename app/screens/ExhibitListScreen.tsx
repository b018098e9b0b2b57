export function ExhibitListScreen(): null {
  return null;
}
