interface FailureScreenProps {
  cause: 'crash' | 'database';
  onRetry: () => void;
}

export function FailureScreen(_props: FailureScreenProps): null {
  return null;
}
