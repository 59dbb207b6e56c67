import { LOCALE_TAGS, type Language } from '@hereabouts/contracts';
import type { SourcedSentence } from '../../narration/script';
import {
  isSpeakableText,
  MAX_SENTENCE_LENGTH,
} from '../../narration/text/isSpeakableSentence';
import type {
  GuideEntry,
  MapFacts,
  PlaceSources,
  SourceDocument,
} from '../../places/placeSources';
import type { Topic } from '../intents';
import { MATCHERS } from '../languages/matchers';
import { getWeekdayName } from './calendarNames';
import { formatOpeningHours } from './formatOpeningHours';

interface VisitSentence extends SourcedSentence {
  topic: Topic;
}

/** A single amount and an ISO 4217 code, such as `7.50 EUR`. */
const CHARGE = /^(\d+(?:\.\d\d?)?) ?([A-Z]{3})(?:\/person)?$/;

function expandWeekdays(text: string, language: Language): string {
  const { weekdayAbbreviations, formatDayRange } =
    MATCHERS[language].vocabulary.visit;
  const expandWeekday = (abbreviation: string): string =>
    getWeekdayName(
      weekdayAbbreviations.findIndex((source) =>
        new RegExp(`^(?:${source})$`).test(abbreviation),
      ),
      language,
    );
  const weekday = String.raw`(${weekdayAbbreviations.join('|')})(?!\p{L})\.?`;
  // Beside a dash that leads to no weekday, `mar` is a month.
  const range = new RegExp(
    String.raw`(?<![\p{L}.–-])${weekday}(?: ?[–-] ?${weekday})?(?!\.?[–-])`,
    'gu',
  );
  return text.replace(range, (_match, first: string, last?: string) =>
    last
      ? formatDayRange(expandWeekday(first), expandWeekday(last))
      : expandWeekday(first),
  );
}

/** Keeps the text of a parenthesis, which often restricts a time or a price. */
function cleanListingField(
  text: string,
  language: Language,
): string | undefined {
  if (text.length > MAX_SENTENCE_LENGTH) {
    return undefined;
  }
  return expandWeekdays(text, language)
    .replace(/\s*\(([^()]*)\)/g, ', $1')
    .replace(/[\s.,;]+$/, '');
}

function formatCharge(charge: string, language: Language): string | undefined {
  const [, amount, currency] = CHARGE.exec(charge) ?? [];
  return (
    currency &&
    Number(amount).toLocaleString(LOCALE_TAGS[language], {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: Number.isInteger(Number(amount)) ? 0 : 2,
    })
  );
}

function renderSentence(
  topic: Topic,
  template: (value: string) => string,
  value: string | undefined,
  source: SourceDocument,
): VisitSentence[] {
  return value && isSpeakableText(value)
    ? [{ topic, text: template(value), source }]
    : [];
}

function listGuideSentences(
  { source, hours = '', price = '' }: GuideEntry,
  language: Language,
): VisitSentence[] {
  const { formatGuideHours, formatGuidePrice } =
    MATCHERS[language].vocabulary.visit;
  // A reviewer checks a report against the extract, so it includes both fields.
  const listing = {
    ...source,
    extract: `${source.extract}\nhours: ${hours}\nprice: ${price}`,
  };
  return [
    ...renderSentence(
      'hours',
      formatGuideHours,
      cleanListingField(hours, language),
      listing,
    ),
    ...renderSentence(
      'admission',
      formatGuidePrice,
      cleanListingField(price, language),
      listing,
    ),
  ];
}

function listMapSentences(
  { source, tags }: MapFacts,
  language: Language,
): VisitSentence[] {
  const { formatMapHours, formatMapPrice } =
    MATCHERS[language].vocabulary.visit;
  const hours = formatOpeningHours(tags.opening_hours ?? '', language);
  const price = formatCharge(tags.charge ?? '', language);
  return [
    ...renderSentence('hours', formatMapHours, hours, source),
    ...renderSentence('admission', formatMapPrice, price, source),
  ];
}

/** At most one sentence each on hours and admission. The travel guide wins. */
export function listVisitSentences({
  guide,
  map,
  language,
}: PlaceSources): VisitSentence[] {
  return [
    ...(guide ? listGuideSentences(guide, language) : []),
    ...(map ? listMapSentences(map, language) : []),
  ].filter(
    (sentence, index, sentences) =>
      sentences.findIndex(({ topic }) => topic === sentence.topic) === index,
  );
}
