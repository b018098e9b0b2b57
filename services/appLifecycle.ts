import type { Subscribe } from '@/lib/emitter';

export interface AppLifecycle {
  subscribeToForeground: Subscribe;
}
