import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { launchBrowser } from '../browser/launchBrowser';
import { setFaults } from '../controlClient';
import { ScenePage, VARIANTS, type Scene } from './ScenePage';

const SCENE_DIRECTORY = join(__dirname, 'scenes');
/** Covers a function's cold start on a slow machine. */
const STEP_TIMEOUT_MS = 90_000;

interface CaptureOptions {
  outputDirectory: string;
  /** All scenes when absent. */
  sceneNames?: string[];
  /** All variants when absent. */
  variantNames?: string[];
}

/** Requires a running stack and preview. */
export async function captureScenes({
  outputDirectory,
  sceneNames = readdirSync(SCENE_DIRECTORY).map((file) =>
    basename(file, '.ts'),
  ),
  variantNames = VARIANTS.map(({ name }) => name),
}: CaptureOptions): Promise<void> {
  const browser = await launchBrowser();
  const failures: string[] = [];
  for (const sceneName of sceneNames) {
    const { runScene }: { runScene: Scene } = await import(
      join(SCENE_DIRECTORY, `${sceneName}.ts`)
    );
    for (const variant of VARIANTS.filter(({ name }) =>
      variantNames.includes(name),
    )) {
      const { colorScheme, language, name, viewport } = variant;
      const page = await browser.newPage({
        colorScheme,
        locale: language,
        viewport,
        deviceScaleFactor: 2,
      });
      page.setDefaultTimeout(STEP_TIMEOUT_MS);
      const recordFailure = (message: string): number =>
        failures.push(`${sceneName} (${name}): ${message}`);
      page.on('pageerror', (error) => recordFailure(error.message));
      const phone = new ScenePage(page, variant, outputDirectory);
      try {
        await runScene(phone);
      } catch (error) {
        recordFailure(String(error));
        await page.screenshot({
          path: join(outputDirectory, name, `failed-${sceneName}.png`),
        });
      }
      phone.controlDefects.forEach(recordFailure);
      await page.close();
      await setFaults({});
    }
  }
  await browser.close();
  if (failures.length > 0) {
    throw new Error(failures.join('\n'));
  }
}
