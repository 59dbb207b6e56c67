import {
  fitViewport,
  getOffsetPt,
  type Insets,
  type MapCamera,
  type Position,
  type Size,
  type Viewport,
} from '@hereabouts/contracts';
import { reaction, makeAutoObservable, observableRef } from 'mobx';
import { type Unsubscribe } from '../../services/system';
import { type GuideContext } from '../guide/guideStores';

/** Shows about 600 m across a phone, the diameter that one search covers. */
export const AREA_ZOOM = 16;
/** The camera follows the user in steps of this length, not on every fix. */
const FOLLOW_STEP_PT = 60;
/** A shorter movement is a side effect of a tap or a pinch. */
const MIN_PAN_DISTANCE_PT = 30;
/** A native map rests at a slightly different zoom than it was sent to. */
const MIN_ZOOM_CHANGE = 0.25;

function getDistancePt(
  { center, zoom }: MapCamera,
  position: Position,
): number {
  const { x, y } = getOffsetPt(center, position, zoom);
  return Math.hypot(x, y);
}

/** The map sheet's camera, which follows the user until they pan away. */
export class MapCameraStore {
  /** Where the map is sent. Absent until there is something to show. */
  requestedCamera: MapCamera | undefined = undefined;
  /** Where the map is, or will be after the requested movement. */
  restingCamera: MapCamera | undefined = undefined;
  private isFollowing: boolean;
  /** What `requestedCamera` is fitted to. Empty when it is centred on a position. */
  private fittedPositions: readonly Position[] = [];
  private unsubscribe?: Unsubscribe;

  /** Without `focusPositions`, it shows the user, or else the saved places. */
  constructor(
    private readonly context: GuideContext,
    private readonly size: Size,
    focusPositions: readonly Position[],
    insets: Insets,
  ) {
    this.isFollowing = focusPositions.length === 0;
    makeAutoObservable<this, 'context' | 'fittedPositions' | 'size'>(this, {
      context: false,
      fittedPositions: false,
      requestedCamera: observableRef,
      restingCamera: observableRef,
      size: false,
    });
    if (!this.isFollowing) {
      this.fittedPositions = focusPositions;
    } else if (context.location.position) {
      this.centerOnUser();
    } else {
      const { places, savedPlaces } = context;
      this.fittedPositions = places.getPlaces(savedPlaces.placeIds);
    }
    this.fitCamera(insets);
  }

  get viewport(): Viewport | undefined {
    return this.restingCamera && { ...this.restingCamera, ...this.size };
  }

  /** Whether the user has panned or zoomed away from `requestedCamera`. */
  get isMovedByUser(): boolean {
    const { requestedCamera, restingCamera } = this;
    return (
      requestedCamera !== undefined &&
      restingCamera !== undefined &&
      (getDistancePt(restingCamera, requestedCamera.center) >=
        MIN_PAN_DISTANCE_PT ||
        Math.abs(restingCamera.zoom - requestedCamera.zoom) >= MIN_ZOOM_CHANGE)
    );
  }

  start(): void {
    this.unsubscribe = reaction(
      () => this.context.location.position,
      (position) => position && this.followPosition(position),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** Without a position, the camera moves when the first one arrives. */
  centerOnUser(): void {
    const { position } = this.context.location;
    if (position) {
      this.showArea(position);
    }
    this.isFollowing = true;
  }

  /** Keeps a zoom that is higher than `AREA_ZOOM`. */
  showArea({ lat, lon }: Position): void {
    const zoom = Math.max(AREA_ZOOM, this.restingCamera?.zoom ?? AREA_ZOOM);
    this.isFollowing = false;
    this.fittedPositions = [];
    this.requestCamera({ center: { lat, lon }, zoom });
  }

  /** Fits the initial content inside `insets`, unless the camera has left it. */
  fitCamera(insets: Insets): void {
    if (this.fittedPositions.length > 0 && !this.isMovedByUser) {
      const { center, zoom } = fitViewport(
        this.fittedPositions,
        this.size,
        insets,
        AREA_ZOOM,
      );
      this.requestCamera({ center, zoom });
    }
  }

  setRestingCamera(camera: MapCamera): void {
    const requestedCenter = this.requestedCamera?.center ?? camera.center;
    this.isFollowing &&=
      getDistancePt(camera, requestedCenter) < MIN_PAN_DISTANCE_PT;
    this.restingCamera = camera;
  }

  private followPosition(position: Position): void {
    const camera = this.restingCamera;
    if (
      this.isFollowing &&
      (!camera || getDistancePt(camera, position) > FOLLOW_STEP_PT)
    ) {
      this.centerOnUser();
    }
  }

  private requestCamera(camera: MapCamera): void {
    this.requestedCamera = camera;
    this.restingCamera = camera;
  }
}
