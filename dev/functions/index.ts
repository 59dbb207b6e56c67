import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from './devDependencies';

// startStack writes settings.json beside the bundle of this entry point.
export = createFunctions(() =>
  createDevDependencies(
    JSON.parse(readFileSync(join(__dirname, 'settings.json'), 'utf8')),
  ),
);
