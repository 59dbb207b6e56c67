import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies, type DevSettings } from './devDependencies';
import { recordPeakMemory } from './peakMemory';

export = createFunctions(() => {
  // startStack writes settings.json beside the bundle of this entry point.
  const settings: DevSettings = JSON.parse(
    readFileSync(join(__dirname, 'settings.json'), 'utf8'),
  );
  void recordPeakMemory(
    settings.memoryDirectory,
    String(process.env.FUNCTION_TARGET),
  );
  return createDevDependencies(settings);
});
