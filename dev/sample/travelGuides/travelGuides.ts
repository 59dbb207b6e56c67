import { convertToExtract } from '../../corpus/convertToExtract';
import type { WikiPage } from '../../providers/dataset';
import { projectPoint } from '../plan/projection';
import { TOWN } from '../subjects/town';
import { GERMAN_GUIDE } from './de';
import { ENGLISH_GUIDE } from './en';
import { SPANISH_GUIDE } from './es';
import { FRENCH_GUIDE } from './fr';

const WIKITEXTS = {
  en: ENGLISH_GUIDE,
  de: GERMAN_GUIDE,
  fr: FRENCH_GUIDE,
  es: SPANISH_GUIDE,
};

export const TRAVEL_GUIDES: WikiPage[] = Object.entries(WIKITEXTS).map(
  ([language, wikitext]) => ({
    site: 'wikivoyage',
    language,
    title: TOWN.names.de,
    wikitext,
    extract: convertToExtract({ format: 'wikitext', text: wikitext }),
    position: projectPoint(TOWN.site.center),
    wikidataId: TOWN.wikidataId,
  }),
);
