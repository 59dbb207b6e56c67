import { normalizeText, type Language } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';
import { removeBracketedText } from '../text/cleanParagraph';
import type { ArticleSentence } from '../text/parseArticle';

/**
 * Finds the sentence that says what an article's subject is: the first one with
 * a verb that opens a paragraph of the introduction. Captions can precede it.
 */
export function findDefinition(
  sentences: readonly ArticleSentence[],
  title: string,
  language: Language,
): ArticleSentence | undefined {
  if (sentences[0]?.sentenceIndex !== 0) {
    // Cleaning has rejected the definition.
    return undefined;
  }
  const { finiteVerb, offTopicPhrase, pronoun } = LEXICONS[language];
  const sentence = sentences.find(
    ({ text, section, sentenceIndex }) =>
      section === '' &&
      sentenceIndex === 0 &&
      finiteVerb.test(text) &&
      (!offTopicPhrase.test(text) ||
        normalizeText(text).includes(
          normalizeText(removeBracketedText(title)),
        )),
  );
  return sentence?.text.search(pronoun) === 0 ? undefined : sentence;
}

/** A listing rarely opens with the name, since its heading has given it. */
export function findListingDefinition(
  sentences: readonly ArticleSentence[],
  name: string,
): ArticleSentence | undefined {
  return sentences
    .slice(0, 1)
    .find(({ text }) => normalizeText(text).includes(normalizeText(name)));
}
