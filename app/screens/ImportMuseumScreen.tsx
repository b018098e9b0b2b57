export function ImportMuseumScreen(): null {
  return null;
}
