import parseWikitext from 'wtf_wikipedia';
import type { CorpusArticle } from './corpusFiles';

/** `exsectionformat=plain` leaves two empty lines before each heading. */
const PLAIN_HEADING_PATTERN = /\n\n\n(?!=)(.+)/g;

function renderWikitext(wikitext: string): string {
  return parseWikitext(wikitext)
    .sections()
    .map((section) => {
      const marker = '='.repeat(section.indentation() + 2);
      const heading =
        section.title() && `${marker} ${section.title()} ${marker}\n`;
      return heading + section.text({}).replace(/\n+/g, '\n');
    })
    .join('\n\n\n');
}

/** The text that TextExtracts returns with `exsectionformat=wiki`. */
export function convertToExtract({
  format,
  text,
}: Pick<CorpusArticle, 'format' | 'text'>): string {
  return format === 'wikitext'
    ? renderWikitext(text)
    : text.replace(PLAIN_HEADING_PATTERN, '\n\n\n== $1 ==');
}
