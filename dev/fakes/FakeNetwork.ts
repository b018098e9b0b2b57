import { createEmitter } from '@/lib/emitter';
import type { Network } from '@/services/network';

export class FakeNetwork implements Network {
  private isConnected = false;
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;

  isOnline = (): boolean => this.isConnected;

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emit();
  }
}
