export function RecoveryCodeScreen(): null {
  return null;
}
