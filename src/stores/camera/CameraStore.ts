import type { ApiRequest, ApiResponse } from '@hereabouts/contracts';
import { makeAutoObservable, when } from 'mobx';
import { v4 as createUuid } from 'uuid';
import type { CameraHandle } from '../../services/cameraView';
import type { Unsubscribe } from '../../services/system';
import { runInBackground } from '../backgroundTask';
import type { GuideContext } from '../guide/guideStores';
import { AnswerRequest } from '../questions/AnswerRequest';

type PhotoRequest = ApiRequest<'identifyPhoto'>;
type PhotoResponse = ApiResponse<'identifyPhoto'>;

/** Why no photo can be taken. */
export type CameraProblem =
  | 'offline'
  | 'permissionRequestable'
  | 'permissionBlocked'
  | 'noCamera'
  | 'noPosition';

type CaptureStatus = 'idle' | 'capturing' | 'failed';

/** The state of the Camera screen while it is open. */
export class CameraStore {
  captureStatus: CaptureStatus = 'idle';
  readonly request: AnswerRequest<PhotoRequest, PhotoResponse>;
  private hasCameraFailed = false;
  private cancelPreparation?: Unsubscribe;

  constructor(private readonly context: GuideContext) {
    this.request = new AnswerRequest(context, {
      fetchResponse: (input) => this.identifyPhoto(input),
      getAnswer: ({ match }) => match?.episode,
    });
    makeAutoObservable<this, 'context'>(this, { context: false });
  }

  get problem(): CameraProblem | undefined {
    const { location, network, permissions } = this.context;
    if (!network.isOnline) {
      return 'offline';
    }
    if (permissions.statuses.camera === 'requestable') {
      return 'permissionRequestable';
    }
    if (!permissions.isGranted('camera')) {
      return 'permissionBlocked';
    }
    if (this.hasCameraFailed) {
      return 'noCamera';
    }
    return location.problem || !location.position ? 'noPosition' : undefined;
  }

  /** Absent while the viewfinder is shown. */
  get photoUri(): string | undefined {
    const { input } = this.request;
    return input && `data:image/jpeg;base64,${input.photoBase64}`;
  }

  /** Sending the same photo again cannot succeed. */
  get isPhotoRefused(): boolean {
    const { errorCode } = this.request;
    return errorCode === 'invalidPhoto' || errorCode === 'photoTooLarge';
  }

  start(): void {
    this.cancelPreparation = when(
      () => !this.problem,
      () => runInBackground(this.prepareRecognition(), this.context.services),
    );
  }

  stop(): void {
    this.cancelPreparation?.();
    this.resetCamera();
  }

  async takePhoto(camera: CameraHandle): Promise<void> {
    const { location, preferences, walk } = this.context;
    const { position } = location;
    if (!position || this.captureStatus === 'capturing') {
      return;
    }
    const photoBase64 = await this.capturePhoto(camera);
    if (photoBase64 !== undefined) {
      await this.request.sendRequest({
        id: createUuid(),
        walkId: walk.record?.id,
        position,
        language: preferences.values.language,
        photoBase64,
      });
    }
  }

  /** Keeps the id, and the position at which the photo was taken. */
  async retryIdentification(): Promise<void> {
    if (this.request.input && this.request.errorCode) {
      await this.request.sendRequest(this.request.input);
    }
  }

  /** Returns to the viewfinder. */
  resetCamera(): void {
    this.captureStatus = 'idle';
    this.hasCameraFailed = false;
    this.request.resetRequest();
  }

  markCameraFailed(): void {
    this.hasCameraFailed = true;
  }

  private async prepareRecognition(): Promise<void> {
    const { location, preferences, services } = this.context;
    if (location.position) {
      await services.api.callFunction('prepareCamera', {
        position: location.position,
        language: preferences.values.language,
      });
    }
  }

  /** Resolves with `undefined` after a failure or a reset during the capture. */
  private async capturePhoto(
    camera: CameraHandle,
  ): Promise<string | undefined> {
    this.setCaptureStatus('capturing');
    const photo = await camera.capturePhoto().catch(() => undefined);
    if (this.captureStatus !== 'capturing') {
      return undefined;
    }
    this.setCaptureStatus(photo ? 'idle' : 'failed');
    return photo?.base64;
  }

  private async identifyPhoto(input: PhotoRequest): Promise<PhotoResponse> {
    const { episodes, services } = this.context;
    const response = await services.api.callFunction('identifyPhoto', input);
    if (response.match?.episode) {
      episodes.rememberEpisode(response.match.episode);
    }
    return response;
  }

  private setCaptureStatus(status: CaptureStatus): void {
    this.captureStatus = status;
  }
}
