import { resolve } from 'node:path';

export function getProjectPath(...segments: string[]): string {
  return resolve(__dirname, '..', ...segments);
}
