import {
  ApiError,
  getErrorCode,
  type ApiClient,
  type ApiErrorCode,
} from '@hereabouts/contracts';
import type { Services } from '../../services/services';
import type { DeviceSynthesizer } from '../../services/speech';
import type { FileStorage } from '../../services/storage';

/** The services of one sign-in, which stop having effects when it ends. */
export class UserServices {
  readonly services: Services;
  private isClosed = false;

  constructor(
    services: Services,
    private readonly onCallError: (errorCode: ApiErrorCode) => void,
  ) {
    this.services = {
      ...services,
      api: this.wrapApi(services.api),
      deviceSynthesizer: this.wrapSynthesizer(services.deviceSynthesizer),
      fileStorage: this.wrapFileStorage(services.fileStorage),
    };
  }

  close(): void {
    this.isClosed = true;
  }

  /** A call after `close` would carry the next user's token. */
  private wrapApi(api: ApiClient): ApiClient {
    return {
      callFunction: async (name, request) => {
        if (this.isClosed) {
          throw new ApiError(
            'unauthenticated',
            `${name} called after sign-out`,
          );
        }
        try {
          return await api.callFunction(name, request);
        } catch (error) {
          if (!this.isClosed) {
            this.onCallError(getErrorCode(error));
          }
          throw error;
        }
      },
    };
  }

  private wrapSynthesizer(synthesizer: DeviceSynthesizer): DeviceSynthesizer {
    return {
      synthesizeToFile: (text, language, path) =>
        this.guardFileWrite(path, () =>
          synthesizer.synthesizeToFile(text, language, path),
        ),
    };
  }

  private wrapFileStorage(fileStorage: FileStorage): FileStorage {
    return {
      downloadFile: (url, path) =>
        this.guardFileWrite(path, () => fileStorage.downloadFile(url, path)),
      listFiles: (directory) => fileStorage.listFiles(directory),
      deletePath: (path) => fileStorage.deletePath(path),
      getUri: (path) => fileStorage.getUri(path),
      getFreeBytes: () => fileStorage.getFreeBytes(),
    };
  }

  /** A write that ends after `close` would outlive the sign-out's deletion. */
  private async guardFileWrite(
    path: string,
    writeFile: () => Promise<number>,
  ): Promise<number> {
    if (!this.isClosed) {
      const result = await writeFile();
      if (!this.isClosed) {
        return result;
      }
      await this.services.fileStorage.deletePath(path);
    }
    throw new ApiError('unauthenticated', 'file write ended by sign-out');
  }
}
