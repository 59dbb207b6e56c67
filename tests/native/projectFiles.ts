import { readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { getProjectPath } from '../../scripts/projectPaths';

export function readProjectFile(path: string) {
  return readFileSync(getProjectPath(path), 'utf8');
}

export function listXmlElements(path: string, tagName: string) {
  const document = new DOMParser().parseFromString(
    readProjectFile(path),
    'text/xml',
  );
  return [...document.getElementsByTagName(tagName)];
}

/** The first group of each match. Throws without one, so no test passes idly. */
export function listMatches(path: string, pattern: RegExp) {
  const matches = [...readProjectFile(path).matchAll(pattern)];
  if (matches.length === 0) {
    throw new Error(`${path} has no match for ${pattern}`);
  }
  return [...new Set(matches.map(([, group]) => group))];
}

export function listFontFileNames() {
  return listMatches('src/theme/textVariants.ts', /'([A-Z]\w+-\w+)'/g).map(
    (family) => `${family}.ttf`,
  );
}
