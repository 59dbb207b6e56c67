import type { ApiCall } from './ApiCall';
import { filterByKeys, type PageResult } from './wiki';

const MAX_EXTRACT_COUNT = 20;

export function addExtracts(results: PageResult[], call: ApiCall): void {
  const isIntroOnly = call.hasFlag('exintro');
  const isPlainText = call.hasFlag('explaintext');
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
    const text = isIntroOnly ? extract.split(/\n+==/)[0] : extract;
    fields.extract = isPlainText ? text : `<p>${text}</p>`;
  }
}

export function addInfo(results: PageResult[]): void {
  for (const { page, fields } of results) {
    fields.contentmodel = 'wikitext';
    fields.lastrevid = page?.revisionId;
  }
}

export function addPageProps(results: PageResult[], call: ApiCall): void {
  const names = call.getList('ppprop');
  for (const { page, fields } of results) {
    const pageProps = filterByKeys(
      {
        wikibase_item: page?.wikidataId,
        disambiguation: page?.isDisambiguation ? '' : undefined,
        page_image_free: page?.imageName?.replaceAll(' ', '_'),
      },
      names,
    );
    if (Object.values(pageProps).some((value) => value !== undefined)) {
      fields.pageprops = pageProps;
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

export function addRevisions(results: PageResult[], call: ApiCall): void {
  const properties = call.getList('rvprop') ?? ['ids'];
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
        ...(properties.includes('content') && content),
      },
    ];
  }
}
