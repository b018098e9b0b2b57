export function AdjustPedestalScreen(): null {
  return null;
}
