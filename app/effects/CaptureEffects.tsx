export function CaptureEffects(): null {
  return null;
}
