/** One rewriting step of a sentence. */
export type Rule = (text: string) => string;

/** Matches `pattern` only between characters that are not letters or digits. */
export function createRule(
  pattern: RegExp | string,
  getReplacement: (match: RegExpExecArray) => string,
): Rule {
  const source = typeof pattern === 'string' ? pattern : pattern.source;
  const expression = new RegExp(
    `(?<![\\p{L}\\p{N}])(?:${source})(?![\\p{L}\\p{N}])`,
    'gu',
  );
  return (text) => {
    let result = '';
    let endIndex = 0;
    for (const match of text.matchAll(expression)) {
      result += text.slice(endIndex, match.index) + getReplacement(match);
      endIndex = match.index + match[0].length;
    }
    return result + text.slice(endIndex);
  };
}

export function getTextBefore({ input, index }: RegExpExecArray): string {
  return input.slice(0, index);
}

/** Each key is the source of a regular expression. */
export function createAbbreviationRules(
  expansions: Record<string, string>,
): Rule[] {
  return Object.entries(expansions).map(([pattern, expansion]) =>
    createRule(pattern, () => expansion),
  );
}

/** Each value holds the phrase for exactly one, then the plural noun. */
export function createUnitRule(units: Record<string, [string, string]>): Rule {
  return createRule(
    `(\\d+(?:[.,]\\d+)*) ?(${Object.keys(units).join('|')})(?![’'/])`,
    ([text, amount, symbol]) => {
      // After a year, "ha" is a Spanish or Norwegian verb.
      if (/^(1\d|20)\d\d ha$/.test(text)) {
        return text;
      }
      const [one, plural] = units[symbol];
      return amount === '1' ? one : `${amount} ${plural}`;
    },
  );
}

interface RangeWords {
  to: string;
  between: string;
  and: string;
  /** Prepositions of a single year, which become `between` before a range. */
  pointPrepositions: string[];
}

const YEAR = /^(1\d|20)\d\d$/;

/** Completes an abbreviated end year, as in 1914–18. */
function completeRangeEnd(start: string, end: string): string {
  const completedEnd = start.slice(0, -end.length) + end;
  return start.length === 4 && completedEnd > start ? completedEnd : end;
}

export function createRangeRule(words: RangeWords): Rule {
  const { to, between, and, pointPrepositions } = words;
  const prepositions = [between, ...pointPrepositions]
    .flatMap((word) => [word, word[0].toUpperCase() + word.slice(1)])
    .join('|');
  return createRule(
    String.raw`(?:(${prepositions}) )?(?<![-/])(\d+)(?: ?– ?|-|(?<=\d{4})/)(\d+)(?![-/]\d)`,
    ([text, preposition, start, abbreviatedEnd]) => {
      const end = completeRangeEnd(start, abbreviatedEnd);
      if (
        preposition?.toLowerCase() === between ||
        (preposition && YEAR.test(start))
      ) {
        return `${between} ${start} ${and} ${end}`;
      }
      // A slash joins two consecutive years.
      return [preposition, start, text.includes('/') ? and : to, end]
        .filter(Boolean)
        .join(' ');
    },
  );
}

/** A voice reads the scale `1:20` as a time. */
export function createScaleRule(prefix: string): Rule {
  return createRule(
    /1:(\d+)(?! ?[ap]\.?m\b| Uhr)/u,
    ([, divisor]) => `${prefix} ${divisor}`,
  );
}

/** A voice reads `20 000` as two numbers. */
export const joinDigitGroups = createRule(/\d{1,3}(?: \d{3})+/u, ([digits]) =>
  digits.replaceAll(' ', ''),
);

/**
 * Years from 1100 to 1999 are spoken in hundreds in the Germanic languages. A
 * number before one of `countedNouns` is a quantity and stays in digits.
 */
export function createYearRule(
  countedNouns: string,
  formatYear: (year: number) => string,
): Rule {
  return createRule(
    `(?<!\\d[.,])1[1-9]\\d\\d(?![.,]\\d| (?:${countedNouns})(?!\\p{L}))`,
    ([year]) => formatYear(Number(year)),
  );
}

export function splitYear(year: number): { hundreds: number; rest: number } {
  return { hundreds: Math.floor(year / 100), rest: year % 100 };
}
