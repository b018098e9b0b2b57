export function PedestalScreen(): null {
  return null;
}
