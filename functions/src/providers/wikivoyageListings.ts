import { positionSchema, type Position } from '@hereabouts/contracts';
import wtf from 'wtf_wikipedia';
import { isItemId } from './wikidata';
import { parseTemplates, type Template } from './wikitextTemplates';

/** A sight in a travel guide. All text is plain text. */
export interface ListingFields {
  name?: string;
  position?: Position;
  wikidataId?: string;
  /** A title in the Wikipedia of the guide's language. */
  articleTitle?: string;
  imageName?: string;
  description?: string;
  hours?: string;
  price?: string;
}

const SIGHT_TEMPLATES = ['see', 'voir', 'ver'];
const ACTIVITY_TEMPLATES = ['do', 'faire', 'hacer'];
const GENERIC_TEMPLATES = ['listing', 'listado', 'vcard', 'marker'];
const SIGHT_TYPES = [
  ...SIGHT_TEMPLATES,
  'sight',
  'landmark',
  'museum',
  'gallery',
  'religious site',
  'church',
  'cathedral',
  'castle',
  'palace',
  'monument',
  'memorial',
  'park',
];
const SERVICE_TYPES = [
  'hotel',
  'restaurant',
  'bar',
  'cafe',
  'shop',
  'buy',
  'eat',
  'drink',
  'sleep',
  'go',
  'city',
];
const GERMAN_SIGHTS_HEADING = 'Sehenswürdigkeiten';

function getParameter(
  { parameters }: Template,
  ...names: string[]
): string | undefined {
  return names.map((name) => parameters.get(name)).find(Boolean);
}

function convertToPlainText(wikitext: string | undefined): string | undefined {
  // The parser is slow, and most values contain no markup.
  const text =
    wikitext && /[[{<&]|''/.test(wikitext) ? wtf(wikitext).text() : wikitext;
  return text?.replace(/\s+/g, ' ').trim() || undefined;
}

function isSight(template: Template): boolean {
  const isGeneric = GENERIC_TEMPLATES.includes(template.name);
  const types = isGeneric
    ? (getParameter(template, 'type', 'tipo') ?? '')
        .toLowerCase()
        .split(/\s*,\s*/)
    : [template.name];
  const hasType = (list: string[]): boolean =>
    types.some((type) => list.includes(type));
  if (hasType(ACTIVITY_TEMPLATES)) {
    // Activities without an encyclopedia entry are mostly tours, rentals and courses.
    return (
      getParameter(template, 'wikidata', 'wikipedia', 'wikipédia') !== undefined
    );
  }
  return (
    hasType(SIGHT_TYPES) ||
    (isGeneric &&
      template.heading === GERMAN_SIGHTS_HEADING &&
      !hasType(SERVICE_TYPES))
  );
}

/** Prose after a template either continues its name or is a sentence of its own. */
function getTrailingDescription(
  template: Template,
  name?: string,
): string | undefined {
  const text = convertToPlainText(
    template.trailingText.replace(/^[\s.,:;–—-]+/, ''),
  );
  const continuesName = /^ \p{Ll}/u.test(template.trailingText);
  return text && name && continuesName ? `${name} ${text}` : text;
}

function convertTemplate(template: Template): ListingFields {
  const getText = (...names: string[]): string | undefined =>
    convertToPlainText(getParameter(template, ...names));
  const name = getText('name', 'nom', 'nombre');
  const wikidataId = getParameter(template, 'wikidata')?.toUpperCase();
  return {
    name,
    position: positionSchema.safeParse({
      lat: Number(getParameter(template, 'lat', 'latitude')),
      lon: Number(getParameter(template, 'long', 'longitude')),
    }).data,
    wikidataId: wikidataId && isItemId(wikidataId) ? wikidataId : undefined,
    articleTitle: getText('wikipedia', 'wikipédia')?.replaceAll('_', ' '),
    imageName: getText('image', 'imagen'),
    description:
      getText('content', 'description', 'descripción') ??
      getTrailingDescription(template, name),
    hours: getText('hours', 'horaire', 'horario'),
    price: getText('price', 'prix', 'precio'),
  };
}

/** Reads the listing templates of the English, German, French and Spanish editions. */
export function parseListings(wikitext: string): ListingFields[] {
  return parseTemplates(wikitext)
    .filter(isSight)
    .map(convertTemplate)
    .filter(({ name, wikidataId }) => name ?? wikidataId);
}
