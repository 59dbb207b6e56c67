import {
  decodePath,
  encodePath,
  MINUTE_MS,
  type Episode,
  type Place,
  type Position,
  type WalkSession,
} from '@hereabouts/contracts';
import { makeAutoObservable, observableRef } from 'mobx';
import { getPlaceIdentity } from '../../../walk/candidates';
import type { Track } from '../../../walk/fixFilter';
import { extendPath, type RecordedPath } from '../../../walk/pathRecording';
import type { AccountContext } from '../../account/accountStores';
import {
  addPlayedEpisode,
  createWalkSession,
  type WalkRecord,
} from './walkRecord';

/** A running app updates its walk far more often, even on a locked phone. */
const MIN_SUSPENSION_MS = 5 * MINUTE_MS;

/** What has happened on the walk in progress. */
export class WalkStore {
  record: WalkRecord | undefined = undefined;
  private recordedPath: RecordedPath = { positions: [], distanceM: 0 };

  constructor(private readonly context: AccountContext) {
    makeAutoObservable<this, 'context' | 'recordedPath'>(this, {
      context: false,
      record: observableRef,
      recordedPath: observableRef,
    });
  }

  get isActive(): boolean {
    return this.record !== undefined;
  }

  /** The walk so far, with its id, distance and played places. */
  get session(): WalkSession | undefined {
    const { language } = this.context.preferences.values;
    return this.record && createWalkSession(this.record, language);
  }

  get path(): readonly Position[] {
    return this.recordedPath.positions;
  }

  /** Without the time in which the app was closed or suspended. */
  get durationMs(): number {
    const { record } = this;
    return record
      ? record.updatedAtMs - record.startedAtMs - record.inactiveMs
      : 0;
  }

  hasPlayed(place: Place, partIndex = 0): boolean {
    return (this.record?.playedEpisodes ?? []).some(
      (played) =>
        played.partIndex === partIndex &&
        (played.placeId === place.id ||
          played.placeIdentity === getPlaceIdentity(place)),
    );
  }

  /** Screens start and end a walk through `WalkLifecycleStore`. */
  setRecord(record: WalkRecord | undefined): void {
    this.record = record;
    this.recordedPath = {
      positions: decodePath(record?.pathPolyline ?? ''),
      distanceM: record?.distanceM ?? 0,
    };
  }

  /** Activates the record of a previous launch. */
  resumeRecord(record: WalkRecord): void {
    const elapsedMs = this.getElapsedMs(record);
    this.setRecord({
      ...record,
      updatedAtMs: record.updatedAtMs + elapsedMs,
      inactiveMs: record.inactiveMs + elapsedMs,
    });
  }

  /** Also advances `updatedAtMs`. Does nothing outside a walk. */
  updateRecord(changes: Partial<WalkRecord> = {}): void {
    const { record } = this;
    if (record) {
      const elapsedMs = this.getElapsedMs(record);
      const suspendedMs = elapsedMs >= MIN_SUSPENSION_MS ? elapsedMs : 0;
      this.record = {
        ...record,
        ...changes,
        updatedAtMs: record.updatedAtMs + elapsedMs,
        inactiveMs: record.inactiveMs + suspendedMs,
      };
    }
  }

  recordTrack(track: Track): void {
    const path = extendPath(this.recordedPath, track);
    if (this.isActive && path !== this.recordedPath) {
      this.recordedPath = path;
      this.updateRecord({
        pathPolyline: encodePath(path.positions),
        distanceM: path.distanceM,
      });
    }
  }

  recordEpisode({ id, kind, placeId, partIndex }: Episode, place: Place): void {
    this.updateRecord({
      playedEpisodes: addPlayedEpisode(this.record?.playedEpisodes ?? [], {
        id,
        kind,
        placeId,
        partIndex,
        placeIdentity: getPlaceIdentity(place),
      }),
    });
  }

  /** Never negative, although the phone's clock can be set back. */
  private getElapsedMs({ updatedAtMs }: WalkRecord): number {
    return Math.max(0, this.context.services.clock.getTimeMs() - updatedAtMs);
  }
}
