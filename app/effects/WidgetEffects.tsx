import { useWidgetUpdates } from '@/hooks/useWidgetUpdates';

export function WidgetEffects(): null {
  useWidgetUpdates();
  return null;
}
