import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { PALETTES, type ColorScheme } from '@hereabouts/contracts';
import { build } from 'esbuild';
import { getProjectPath } from './projectPaths';

/** Declares each colour as a custom property, such as `--textMuted`. */
function formatPaletteRule(colorScheme: ColorScheme): string {
  const declarations = Object.entries(PALETTES[colorScheme]).map(
    ([name, color]) => `--${name}:${color}`,
  );
  return `:root{color-scheme:${colorScheme};${declarations.join(';')}}`;
}

async function bundleWebAssets(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [
      { in: 'functions/console/main.tsx', out: 'console' },
      { in: 'functions/console/styles/console.css', out: 'console' },
      { in: 'functions/src/shares/page/share.css', out: 'share' },
      { in: 'assets/logo.svg', out: 'logo' },
    ],
    absWorkingDir: getProjectPath(),
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    jsx: 'automatic',
    target: ['chrome111', 'firefox125', 'safari16'],
    loader: { '.ttf': 'file', '.svg': 'copy' },
    banner: {
      css: `${formatPaletteRule('light')}@media(prefers-color-scheme:dark){${formatPaletteRule('dark')}}`,
    },
  });
}

/** Writes the files that the functions read from `config.assetDirectory`. */
export async function buildFunctionAssets(
  assetDirectory: string,
): Promise<void> {
  await cp(getProjectPath('assets/fonts'), join(assetDirectory, 'fonts'), {
    recursive: true,
  });
  await bundleWebAssets(join(assetDirectory, 'web'));
}
