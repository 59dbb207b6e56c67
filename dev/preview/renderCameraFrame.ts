import { getSamplePhotoUrl, type CameraSubject } from './PreviewCamera';

const LONG_SIDE_PX = 1024;
const SHORT_SIDE_PX = 768;
const SKEW = { x: 0.06, y: -0.03 };
/** Crops the photo enough that `SKEW` uncovers no corner of the frame. */
const ZOOM_FACTOR = 1.1;

function renderJpeg(
  width: number,
  height: number,
  drawFrame: (context: CanvasRenderingContext2D) => void,
): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  drawFrame(canvas.getContext('2d')!);
  return canvas.toDataURL('image/jpeg');
}

function renderBlankWall(): string {
  return renderJpeg(SHORT_SIDE_PX, LONG_SIDE_PX, (context) => {
    const gradient = context.createLinearGradient(
      0,
      0,
      SHORT_SIDE_PX,
      LONG_SIDE_PX,
    );
    gradient.addColorStop(0, '#cfc8bc');
    gradient.addColorStop(1, '#a39b8e');
    context.fillStyle = gradient;
    context.fillRect(0, 0, SHORT_SIDE_PX, LONG_SIDE_PX);
  });
}

/** The server uses the same photo as a reference, so the frame must differ from it. */
async function renderSkewedPhoto(url: string): Promise<string> {
  const image = await createImageBitmap(await (await fetch(url)).blob());
  const scale =
    ZOOM_FACTOR *
    Math.max(SHORT_SIDE_PX / image.width, LONG_SIDE_PX / image.height);
  return renderJpeg(SHORT_SIDE_PX, LONG_SIDE_PX, (context) => {
    context.translate(SHORT_SIDE_PX / 2, LONG_SIDE_PX / 2);
    context.transform(1, SKEW.y, SKEW.x, 1, 0, 0);
    context.scale(scale, scale);
    context.drawImage(image, -image.width / 2, -image.height / 2);
  });
}

function renderScaledImage(image: ImageBitmap): string {
  const scale = LONG_SIDE_PX / Math.max(image.width, image.height);
  return renderJpeg(image.width * scale, image.height * scale, (context) => {
    context.imageSmoothingQuality = 'high';
    context.scale(scale, scale);
    context.drawImage(image, 0, 0);
  });
}

function readDataUrl(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Resolves with a data URL. Without a photo of the subject, it shows a blank wall. */
export async function renderCameraFrame(
  subject: CameraSubject,
  nearestPhotoUrl: string | undefined,
): Promise<string> {
  if (typeof subject !== 'string') {
    // A file that is not an image is passed on, for the server to refuse.
    return createImageBitmap(subject).then(renderScaledImage, () =>
      readDataUrl(subject),
    );
  }
  if (subject === 'No camera') {
    throw new Error('the simulated phone has no camera');
  }
  const url =
    subject === 'Nearest sight' ? nearestPhotoUrl : getSamplePhotoUrl(subject);
  return url ? renderSkewedPhoto(url) : renderBlankWall();
}
