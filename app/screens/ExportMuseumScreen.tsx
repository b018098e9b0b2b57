export function ExportMuseumScreen(): null {
  return null;
}
