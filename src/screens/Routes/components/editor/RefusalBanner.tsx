import { type ReactNode } from 'react';
import { Banner } from '../../../../components/feedback/Banner';
import { useRouteTexts } from '../../../../hooks/useRouteTexts';
import { type RouteRefusal } from '../../../../stores/library/RouteStore';

export function RefusalBanner({
  refusal,
}: {
  refusal: RouteRefusal | undefined;
}): ReactNode {
  const { formatRefusal } = useRouteTexts();
  return refusal && <Banner tone="danger" message={formatRefusal(refusal)} />;
}
