import type { Language } from '@hereabouts/contracts';
import { cleanName } from '../names/cleanName';
import { findNameNoun } from '../names/findNameNoun';
import { hasNumber } from '../text/words';
import type { FactSentence } from './factSentence';
import { isExtensive } from './isExtensive';
import type { FactContext } from './renderFact';

/** Excludes `A-5`, `by Am Markt`, and a foreign name with a number. */
function isSpeakableStreet(name: string, language: Language): boolean {
  const isForeign = (findNameNoun(name)?.language ?? language) !== language;
  // The grammar has no plural articles.
  const isPlural =
    !findNameNoun(name) &&
    findNameNoun(name.replace(/^(\S+)s /, '$1 ')) !== undefined;
  return (
    !isPlural &&
    /\p{L}{3}/u.test(name) &&
    !(isForeign && hasNumber(name)) &&
    (language === 'de' || !/^(Am|An|Auf|Im|In|Zum|Zur) /.test(name))
  );
}

export function describeLocation({
  sources: { map, place, language },
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  if (!map) {
    return [];
  }
  // A numbered district, such as `5th Ward`, would need an article and a case.
  const areaNames = [map.district ?? map.tags['addr:suburb'], map.town].map(
    (name = '') => (/\d/.test(name) ? '' : name),
  );
  const streetName =
    !isExtensive(place) && isSpeakableStreet(map.street ?? '', language)
      ? map.street
      : '';
  const [, street, district, town] = [place.name, streetName, ...areaNames]
    .map((name) => cleanName(name ?? ''))
    .map((name, index, names) =>
      names
        .slice(0, index)
        .some(
          (other) => name && other?.toLowerCase().includes(name.toLowerCase()),
        )
        ? undefined
        : name,
    );
  // The listener knows which town this is.
  return street || district || (town && place.category === 'area')
    ? renderFact('location', templates.location, [
        { value: { street, district, town }, source: map.source },
      ])
    : [];
}
