import type { MapCamera } from '@hereabouts/contracts';
import { Animated, Easing } from 'react-native';
import type { CameraMotion } from './cameraMotions';

/** Holds the current camera, which gestures change more often than React renders. */
export class CameraController {
  private animation?: Animated.CompositeAnimation;

  constructor(
    public camera: MapCamera,
    private readonly onChange: (camera: MapCamera) => void,
  ) {}

  jumpToCamera(camera: MapCamera): void {
    this.stopMotion();
    this.setCamera(camera);
  }

  /** Calls `onEnd` unless another movement interrupts the motion. */
  startMotion(
    motion: CameraMotion,
    durationMs: number,
    onEnd: (camera: MapCamera) => void,
  ): void {
    this.stopMotion();
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => this.setCamera(motion(value)));
    this.animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      // Each frame can change the set of tiles, which only a render can do.
      useNativeDriver: false,
    });
    this.animation.start(({ finished }) => finished && onEnd(this.camera));
  }

  stopMotion(): void {
    this.animation?.stop();
  }

  private setCamera(camera: MapCamera): void {
    this.camera = camera;
    this.onChange(camera);
  }
}
