import type { Language } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';
import type { ArticleSentence } from '../text/parseArticle';

/**
 * Finds the sentence that says what an article's subject is: the first one of
 * the introduction with a verb. Captions and notices can precede it.
 */
export function findDefinition(
  sentences: readonly ArticleSentence[],
  language: Language,
): ArticleSentence | undefined {
  const { finiteVerb, offTopicPhrase, connectivePrefix } = LEXICONS[language];
  const sentence = sentences.find(
    ({ text, section }) =>
      section === '' && finiteVerb.test(text) && !offTopicPhrase.test(text),
  );
  return sentence?.sentenceIndex === 0 && !connectivePrefix.test(sentence.text)
    ? sentence
    : undefined;
}
