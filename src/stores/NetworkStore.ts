import { makeAutoObservable } from 'mobx';
import type {
  Connectivity,
  NetworkState,
  Unsubscribe,
} from '../services/system';

export class NetworkStore {
  isOnline = true;
  isWifi = false;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly connectivity: Connectivity) {
    makeAutoObservable<this, 'connectivity'>(this, { connectivity: false });
  }

  async start(): Promise<void> {
    this.setState(await this.connectivity.getState());
    this.unsubscribe = this.connectivity.onChange((state) =>
      this.setState(state),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private setState({ isOnline, isWifi }: NetworkState): void {
    this.isOnline = isOnline;
    this.isWifi = isWifi;
  }
}
