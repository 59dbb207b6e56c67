import '../stack/disableDebugLog';
import { parseArgs } from 'node:util';
import { runMain } from '../../scripts/runCommand';
import { startPreviewServer } from '../preview/startPreviewServer';
import { captureScenes } from '../screenshots/captureScenes';
import { startStack } from '../stack/startStack';
import { createTestReviewer } from '../testReviewer';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      output: { type: 'string', default: 'build/screenshots' },
      scene: { type: 'string', multiple: true },
      variant: { type: 'string', multiple: true },
    },
  });
  const stack = await startStack({ isSingleProcess: true });
  try {
    await createTestReviewer(stack);
    await startPreviewServer();
    await captureScenes({
      outputDirectory: values.output,
      sceneNames: values.scene,
      variantNames: values.variant,
    });
    console.log(`Screenshots are in ${values.output}`);
  } finally {
    await stack.close();
  }
}

runMain(main);
