import type { KnowledgeBase } from '../knowledgeBase';
import type { Passage } from '../passages/passage';

/** With up to three keywords, all must occur. A longer question may paraphrase. */
const MIN_KEYWORD_SHARE = 0.75;

export function coversKeywords(
  passage: Pick<Passage, 'text' | 'headings'>,
  keywords: readonly string[],
  { matcher, sources }: KnowledgeBase,
): boolean {
  // The place's name says nothing about the town or the saint that it contains.
  const text = passage.text.replace(sources.place.name, '');
  const words = matcher.listWords([text, ...passage.headings].join(' '));
  const coveredKeywords = keywords.filter(
    (keyword) => matcher.listKeywordIndexes(words, keyword).length > 0,
  );
  return coveredKeywords.length >= MIN_KEYWORD_SHARE * keywords.length;
}
