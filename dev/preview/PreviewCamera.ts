/// <reference types="vite/types/importMeta.d.ts" />
import { makeAutoObservable } from 'mobx';

/** By file name. */
const SAMPLE_PHOTO_URLS = Object.fromEntries(
  Object.entries(
    import.meta.glob<string>('../sample/photos/*.jpg', {
      eager: true,
      import: 'default',
    }),
  ).map(([path, url]) => [path.slice(path.lastIndexOf('/') + 1), url]),
);

export const CAMERA_SUBJECTS = [
  'Nearest sight',
  'Blank wall',
  'No camera',
  ...Object.keys(SAMPLE_PHOTO_URLS),
];

/** One of `CAMERA_SUBJECTS`, or a file of the user's. */
export type CameraSubject = string | File;

export function getSamplePhotoUrl(fileName: string): string | undefined {
  return SAMPLE_PHOTO_URLS[fileName];
}

/** What the preview's camera is aimed at. */
export class PreviewCamera {
  subject: CameraSubject = CAMERA_SUBJECTS[0];

  constructor() {
    makeAutoObservable(this);
  }

  setSubject(subject: CameraSubject): void {
    this.subject = subject;
  }
}
