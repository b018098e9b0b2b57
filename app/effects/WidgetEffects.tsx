export function WidgetEffects(): null {
  return null;
}
