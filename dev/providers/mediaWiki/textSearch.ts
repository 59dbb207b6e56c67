import { normalizeText } from '@hereabouts/contracts';
import type { ApiCall } from './ApiCall';
import type { StoredPage, Wiki } from './wiki';

/** Matches whole words, and ranks title matches first, shortest title first. */
export function searchFullText({ pages }: Wiki, call: ApiCall): StoredPage[] {
  const query = call.getRequiredText('gsrsearch');
  const terms = normalizeText(query).split(' ');
  const hasAllTerms = (text: string): boolean => {
    const words = new Set(normalizeText(text).split(' '));
    return terms.every((term) => words.has(term));
  };
  const titleMatches = pages
    .filter(({ title }) => hasAllTerms(title))
    .sort((first, second) => first.title.length - second.title.length);
  const textMatches = pages.filter(({ title, extract }) =>
    hasAllTerms(`${title} ${extract}`),
  );
  return [...new Set([...titleMatches, ...textMatches])].slice(
    0,
    call.getLimit('gsrlimit', 10, 500),
  );
}

export function searchByPrefix(wiki: Wiki, call: ApiCall): StoredPage[] {
  const prefix = normalizeText(call.getRequiredText('gpssearch'));
  return wiki.pages
    .filter(({ title, redirectTitles = [] }) =>
      [title, ...redirectTitles].some(
        (name) => prefix !== '' && normalizeText(name).startsWith(prefix),
      ),
    )
    .sort((first, second) => first.title.length - second.title.length)
    .slice(0, call.getLimit('gpslimit', 10, 500));
}
