import { makeAutoObservable } from 'mobx';
import type { AppLifecycle, Unsubscribe } from '../services/system';

export class AppStateStore {
  /** False while the screen is locked or another app shows. */
  isForeground = true;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly appLifecycle: AppLifecycle) {
    makeAutoObservable<this, 'appLifecycle'>(this, { appLifecycle: false });
  }

  start(): void {
    this.unsubscribe = this.appLifecycle.onChange((isForeground) =>
      this.setForeground(isForeground),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
  }
}
