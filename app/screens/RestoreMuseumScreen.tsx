export function RestoreMuseumScreen(): null {
  return null;
}
