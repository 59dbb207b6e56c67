import {
  type ApiErrorCode,
  getErrorCode,
  MAX_SEARCH_QUERY_LENGTH,
  type Place,
} from '@hereabouts/contracts';
import { reaction, makeAutoObservable, observableRef, runInAction } from 'mobx';
import { type Unsubscribe } from '../../services/system';
import { type LibraryContext } from '../library/libraryStores';

/** Longer than the interval between keystrokes, so that a word costs one call. */
export const SEARCH_DELAY_MS = 500;
/** A shorter prefix matches almost anything. Submitting has no minimum. */
const MIN_TYPED_QUERY_LENGTH = 3;

export type SearchState =
  | { kind: 'idle' | 'loading' }
  | { kind: 'loaded'; query: string; places: Place[] }
  | { kind: 'failed'; errorCode: ApiErrorCode };

/** The search screen's text and results. */
export class PlaceSearchStore {
  text = '';
  state: SearchState = { kind: 'idle' };
  private cancelTimer?: Unsubscribe;
  private stopWatchingNetwork?: Unsubscribe;

  constructor(private readonly context: LibraryContext) {
    makeAutoObservable<this, 'context'>(this, {
      context: false,
      state: observableRef,
    });
  }

  get isQueryTooLong(): boolean {
    return this.query.length > MAX_SEARCH_QUERY_LENGTH;
  }

  private get query(): string {
    return this.text.normalize().trim().replace(/\s+/g, ' ');
  }

  start(): void {
    this.stopWatchingNetwork = reaction(
      () => this.context.network.isOnline,
      (isOnline) =>
        isOnline && this.state.kind === 'failed' && this.submitQuery(),
    );
  }

  stop(): void {
    this.cancelTimer?.();
    this.stopWatchingNetwork?.();
  }

  setText(text: string): void {
    const previousQuery = this.query;
    this.text = text;
    if (this.query === previousQuery) {
      return;
    }
    this.cancelTimer?.();
    if (this.query.length < MIN_TYPED_QUERY_LENGTH || this.isQueryTooLong) {
      this.state = { kind: 'idle' };
      return;
    }
    this.state = { kind: 'loading' };
    this.cancelTimer = this.context.services.clock.startTimer(
      () => this.submitQuery(),
      SEARCH_DELAY_MS,
    );
  }

  /** Never rejects: a failure shows in `state`. */
  async submitQuery(): Promise<void> {
    if (this.query === '' || this.isQueryTooLong) {
      return;
    }
    const loadingState: SearchState = { kind: 'loading' };
    this.cancelTimer?.();
    this.state = loadingState;
    const result = await this.fetchResult(this.query);
    // A later edit or submit has replaced `loadingState` if this reply is stale.
    if (this.state === loadingState) {
      runInAction(() => {
        this.state = result;
      });
    }
  }

  private async fetchResult(query: string): Promise<SearchState> {
    const { places, preferences, services } = this.context;
    const { language } = preferences.values;
    try {
      const response = await services.api.callFunction('searchPlaces', {
        query,
        language,
      });
      places.rememberPlaces(response.places, language);
      return { kind: 'loaded', query, places: response.places };
    } catch (error) {
      return { kind: 'failed', errorCode: getErrorCode(error) };
    }
  }
}
