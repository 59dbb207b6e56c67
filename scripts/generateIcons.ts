import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { PALETTES } from '@hereabouts/contracts';
import sharp, { type Sharp } from 'sharp';
import { getProjectPath } from './projectPaths';
import { runMain } from './runCommand';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_DIRECTORY = 'ios/Hereabouts/Images.xcassets';
const IOS_ICON_SIZE_PX = 1024;
/** Fits the 192 dp circle to which Android 12 clips a splash image. */
const SPLASH_LOGO_SIZE_PT = 112;

interface Artwork {
  svg: string;
  logoSizePt: number;
  /** The logo is centred on a transparent square of this size. */
  canvasSizePt: number;
}

/** The pin in white with its bars cut out, for icons that the system tints. */
function createSilhouette(pinSvg: string): string {
  const { text, surface } = PALETTES.light;
  return pinSvg
    .replace(text, 'white')
    .replace(surface, 'black')
    .replace(
      /<path.*\/>/s,
      '<mask id="pin">$&</mask><rect width="100%" height="100%" fill="white" mask="url(#pin)"/>',
    );
}

function renderArtwork(artwork: Artwork, scale: number): Sharp {
  const canvasPx = artwork.canvasSizePt * scale;
  const logoPx = artwork.logoSizePt * scale;
  const marginPx = (canvasPx - logoPx) / 2;
  const logo = artwork.svg.replace(
    '<svg',
    `<svg x="${marginPx}" y="${marginPx}" width="${logoPx}" height="${logoPx}"`,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasPx}" height="${canvasPx}">${logo}</svg>`,
    ),
  );
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
  const path = getProjectPath(relativePath);
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeAndroidImages(logoSvg: string): Promise<void> {
  const pinSvg = logoSvg.replace(/<rect[^>]*>/, '');
  const silhouetteSvg = createSilhouette(pinSvg);
  const images = [
    ['mipmap', 'ic_launcher', logoSvg, 44, 48],
    ['mipmap', 'ic_launcher_foreground', pinSvg, 68, 108],
    ['mipmap', 'ic_launcher_monochrome', silhouetteSvg, 60, 108],
    ['drawable', 'ic_notification', silhouetteSvg, 30, 24],
    ['drawable', 'splash_logo', logoSvg, SPLASH_LOGO_SIZE_PT, 288],
  ] as const;
  for (const [type, name, svg, logoSizePt, canvasSizePt] of images) {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      await writePng(
        renderArtwork({ svg, logoSizePt, canvasSizePt }, scale),
        `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
      );
    }
  }
}

async function writeIosImages(svg: string): Promise<void> {
  const renderLogo = (sizePx: number): Sharp =>
    renderArtwork({ svg, logoSizePt: sizePx, canvasSizePt: sizePx }, 1);
  // The App Store refuses an alpha channel, and iOS rounds the corners itself.
  await writePng(
    renderLogo(IOS_ICON_SIZE_PX).flatten({ background: PALETTES.light.accent }),
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await writePng(
      renderLogo(SPLASH_LOGO_SIZE_PT * scale),
      `${IOS_DIRECTORY}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
    );
  }
}

async function main(): Promise<void> {
  const logoSvg = await readFile(getProjectPath('assets/logo.svg'), 'utf8');
  await writeAndroidImages(logoSvg);
  await writeIosImages(logoSvg);
}

runMain(main);
