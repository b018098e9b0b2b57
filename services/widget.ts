import type { WidgetSnapshot } from '@/domain/widget/widgetSnapshot';

export interface Widget {
  /** Stores the snapshot where the home-screen widget reads it, and redraws the widget. */
  showSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
