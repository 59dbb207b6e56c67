import { createElementIndex, type IndexedElement } from './elementIndex';

/** A dataset has untagged ways only as the members of their relations. */
export function listMemberWays({ element }: IndexedElement): IndexedElement[] {
  const members = element.type === 'relation' ? (element.members ?? []) : [];
  return createElementIndex(
    members
      .filter(({ type }) => type === 'way')
      .map(({ ref, geometry }) => ({ type: 'way', id: ref, geometry })),
  ).entries;
}
