import {
  fitViewport,
  getOffsetPt,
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
/** Keeps fitted content clear of the floating buttons and the cards. */
const FIT_INSETS = { top: 140, right: 48, bottom: 200, left: 48 };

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
  private unsubscribe?: Unsubscribe;

  /** Without `focusPositions`, it shows the user, or else the saved places. */
  constructor(
    private readonly context: GuideContext,
    private readonly size: Size,
    focusPositions: readonly Position[],
  ) {
    this.isFollowing = focusPositions.length === 0;
    makeAutoObservable<this, 'context' | 'size'>(this, {
      context: false,
      requestedCamera: observableRef,
      restingCamera: observableRef,
      size: false,
    });
    if (!this.isFollowing) {
      this.fitPositions(focusPositions);
    } else if (context.location.position) {
      this.centerOnUser();
    } else {
      const { places, savedPlaces } = context;
      this.fitPositions(places.getPlaces(savedPlaces.placeIds));
    }
  }

  get viewport(): Viewport | undefined {
    return this.restingCamera && { ...this.restingCamera, ...this.size };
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
    this.requestCamera({ center: { lat, lon }, zoom });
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

  private fitPositions(positions: readonly Position[]): void {
    if (positions.length > 0) {
      const { center, zoom } = fitViewport(
        positions,
        this.size,
        FIT_INSETS,
        AREA_ZOOM,
      );
      this.requestCamera({ center, zoom });
    }
  }

  private requestCamera(camera: MapCamera): void {
    this.requestedCamera = camera;
    this.restingCamera = camera;
  }
}
