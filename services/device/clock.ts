import { getCalendars } from 'expo-localization';

import { createEmitter } from '@/lib/emitter';

import type { Clock } from '../clock';
import { createDeviceAppLifecycle } from './appLifecycle';

const MINUTE_MS = 60_000;

// Hermes keeps the time zone that the process started in, so the zone comes from the system.
export function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function createDeviceClock(): Clock {
  const ticks = createEmitter();
  let timeZone = readTimeZone();
  let timer = scheduleTick();

  function scheduleTick(): ReturnType<typeof setTimeout> {
    return setTimeout(emitTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function emitTick(): void {
    clearTimeout(timer);
    timer = scheduleTick();
    timeZone = readTimeZone();
    ticks.emit();
  }

  // Timers do not run in the background.
  createDeviceAppLifecycle().subscribeToForeground(emitTick);

  return { getNowMs: () => Date.now(), getTimeZone: () => timeZone, subscribe: ticks.subscribe };
}
