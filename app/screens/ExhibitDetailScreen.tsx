export function ExhibitDetailScreen(): null {
  return null;
}
