import { createEmitter, type Emitter } from '@/lib/emitter';

/** Keeps events until there is a listener, as the system does with one that launches the app. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const pendingEvents: Event[] = [];
  const arrivals = createEmitter();
  return {
    subscribe(listener) {
      const deliverEvents = (): void => pendingEvents.splice(0).forEach((event) => listener(event));
      deliverEvents();
      return arrivals.subscribe(deliverEvents);
    },
    emit(event) {
      pendingEvents.push(event);
      arrivals.emit();
    },
  };
}
