export function ReviewPromptScreen(): null {
  return null;
}
