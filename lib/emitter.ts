import { reportError } from './reportError';

export type Unsubscribe = () => void;
export type Subscribe<Event = void> = (listener: (event: Event) => void) => Unsubscribe;

export interface Emitter<Event = void> {
  subscribe: Subscribe<Event>;
  /** A listener that throws affects neither the caller nor the other listeners. */
  emit: (event: Event) => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) {
        try {
          listener(event);
        } catch (error) {
          reportError(error);
        }
      }
    },
  };
}
