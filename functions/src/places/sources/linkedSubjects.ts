import type { Language } from '@hereabouts/contracts';
import type { Dependencies } from '../../core/dependencies';
import { getCachedValues } from '../../core/sharedCache';
import { getWikiCode } from '../../providers/mediaWiki';
import { fetchExtracts } from '../../providers/wikiExtracts';
import { getArticleTitles, type Candidate } from '../candidates/candidate';
import { removeQualifier } from '../candidates/candidateNames';
import { getPlaceType } from '../candidates/classifyCandidate';
import { listClaimedIds, type PropertyName } from '../itemProperties';
import { parseLinks, type ElementLinks } from '../map/elementLinks';
import type { LinkedSubject } from '../placeSources';
import { getCategory } from '../placeTypes';
import {
  CONTENT_LIFETIME_MS,
  getArticlesByTitle,
  getItemLabels,
} from '../wikimediaCache';

type Relation = LinkedSubject['relation'];
type SubjectLink = ElementLinks & { relation: Relation };

const RELATIONS: [Relation, tagPrefix: string, ...PropertyName[]][] = [
  ['subject', 'subject:', 'commemorates', 'depicts'],
  ['namedAfter', 'name:etymology:', 'namedAfter'],
  ['architect', 'architect:', 'architect'],
  ['creator', 'artist:', 'creator'],
  ['style', 'building:architecture:', 'architecturalStyle'],
];

/** One link per relation: from the map tags, or else from Wikidata. */
function listSubjectLinks(candidate: Candidate): SubjectLink[] {
  const { feature, item, subjectId } = candidate;
  const canDepict = ['memorial', 'artwork'].includes(
    getCategory(getPlaceType(candidate)),
  );
  return RELATIONS.map(([relation, tagPrefix, ...properties]) => {
    const tagLinks = parseLinks(feature?.tags ?? {}, tagPrefix);
    if (tagLinks.wikidataId || tagLinks.article) {
      return { relation, ...tagLinks };
    }
    const claimedId = properties
      .flatMap((property) => listClaimedIds(item, property))
      .at(0);
    return {
      relation,
      wikidataId:
        claimedId ??
        (relation === 'subject' && canDepict ? subjectId : undefined),
    };
  });
}

/** An article in another language leads to the user's language through its item. */
async function addItemId(
  dependencies: Dependencies,
  link: SubjectLink,
  wikiCode: string,
): Promise<SubjectLink> {
  const { article, wikidataId } = link;
  if (wikidataId || !article || article.wikiCode === wikiCode) {
    return link;
  }
  const articles = await getArticlesByTitle(dependencies, article.wikiCode, [
    article.title,
  ]);
  return { ...link, wikidataId: articles.get(article.title)?.wikidataId };
}

export async function loadLinkedSubjects(
  dependencies: Dependencies,
  candidate: Candidate,
  language: Language,
): Promise<LinkedSubject[]> {
  const code = getWikiCode(language);
  const links = await Promise.all(
    listSubjectLinks(candidate).map((link) =>
      addItemId(dependencies, link, code),
    ),
  );
  const items = await getItemLabels(
    dependencies,
    links.flatMap(({ wikidataId }) => wikidataId ?? []),
  );
  // Mappers sometimes enter a street's own item as its etymology.
  const ownTitle = getArticleTitles(candidate)[code];
  const subjectsByTitle = new Map<string, Omit<LinkedSubject, 'source'>>();
  for (const { relation, wikidataId = '', article } of links) {
    const item = items.get(wikidataId);
    const title =
      item?.articleTitles[code] ??
      (article?.wikiCode === code ? article.title : undefined);
    if (title && title !== ownTitle && !subjectsByTitle.has(title)) {
      subjectsByTitle.set(title, {
        relation,
        name: item?.labels[language] ?? removeQualifier(title),
      });
    }
  }
  const introductions = await getCachedValues(dependencies, {
    namespace: `introduction/${code}`,
    ids: [...subjectsByTitle.keys()],
    lifetimeMs: CONTENT_LIFETIME_MS,
    batchSize: RELATIONS.length,
    loadBatch: (titles) =>
      fetchExtracts(
        dependencies,
        { project: 'wikipedia', code },
        titles,
        'introduction',
      ),
  });
  return [...subjectsByTitle].flatMap(([title, subject]) => {
    const source = introductions.get(title);
    return source ? { ...subject, source } : [];
  });
}
