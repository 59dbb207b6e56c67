import type { ApiCall } from './ApiCall';
import { filterByKeys, type PageResult, type Wiki } from './wiki';

const REVISION_TIMESTAMP = '2026-01-01T12:00:00Z';
const MAX_EXTRACT_COUNT = 20;

export function addExtracts(results: PageResult[], call: ApiCall): void {
  const isIntroOnly = call.hasFlag('exintro');
  const isPlainText = call.hasFlag('explaintext');
  const hasPlainHeadings = call.getText('exsectionformat') === 'plain';
  const limit = call.getLimit('exlimit', MAX_EXTRACT_COUNT, MAX_EXTRACT_COUNT);
  const articles = results.flatMap(({ page, fields }) =>
    page ? [{ extract: page.extract, fields }] : [],
  );
  if (!isIntroOnly && limit > 1 && articles.length > 1) {
    call.addWarning(
      'extracts',
      '"exlimit" was too large for a whole article extracts request, lowered to 1.',
    );
  }
  for (const { extract, fields } of call.selectBatch(
    'ex',
    articles,
    isIntroOnly ? limit : 1,
  )) {
    const selection = isIntroOnly ? extract.split(/\n+==/)[0] : extract;
    const text = hasPlainHeadings
      ? selection.replace(/^=+ (.*) =+$/gm, '$1')
      : selection;
    fields.extract = isPlainText ? text : `<p>${text}</p>`;
  }
}

export function addInfo(
  results: PageResult[],
  call: ApiCall,
  wiki: Wiki,
): void {
  const hasUrl = call.getList('inprop')?.includes('url');
  for (const { title, page, fields } of results) {
    fields.contentmodel = 'wikitext';
    fields.lastrevid = page?.revisionId;
    fields.length = page && Buffer.byteLength(page.wikitext ?? page.extract);
    if (hasUrl) {
      fields.fullurl = `${wiki.origin}/wiki/${encodeURI(title.replaceAll(' ', '_'))}`;
      fields.canonicalurl = fields.fullurl;
    }
  }
}

export function addPageProps(results: PageResult[], call: ApiCall): void {
  const names = call.getList('ppprop');
  for (const { page, fields } of results) {
    if (page?.wikidataId || page?.isDisambiguation) {
      fields.pageprops = filterByKeys(
        {
          wikibase_item: page.wikidataId,
          disambiguation: page.isDisambiguation ? '' : undefined,
        },
        names,
      );
    }
  }
}

export function addCoordinates(results: PageResult[], call: ApiCall): void {
  const hasType = call.getList('coprop')?.includes('type');
  const geotaggedResults = results.filter(({ page }) => page?.position);
  const limit = call.getLimit('colimit', 10, 500);
  for (const { page, fields } of call.selectBatch(
    'co',
    geotaggedResults,
    limit,
  )) {
    const type = hasType ? page?.coordinateType : undefined;
    fields.coordinates = [
      { ...page?.position, primary: true, globe: 'earth', type },
    ];
  }
}

export function addDescriptions(results: PageResult[]): void {
  for (const { page, fields } of results) {
    fields.description = page?.description;
  }
}

export function addRevisions(results: PageResult[], call: ApiCall): void {
  const properties = call.getList('rvprop') ?? ['ids', 'timestamp'];
  const hasSlots = call.hasFlag('rvslots');
  for (const { page, fields } of results) {
    const main = {
      contentmodel: 'wikitext',
      content: page?.wikitext ?? page?.extract,
    };
    const content = hasSlots ? { slots: { main } } : main;
    fields.revisions = page && [
      {
        ...(properties.includes('ids') && { revid: page.revisionId }),
        ...(properties.includes('timestamp') && {
          timestamp: REVISION_TIMESTAMP,
        }),
        ...(properties.includes('content') && content),
      },
    ];
  }
}
