import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Section } from '../../../components/layout/Section';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';

/** Replaces the text of a place whose sources are too short for an episode. */
export function KnownFacts({
  facts,
}: {
  facts: readonly string[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner message={t('place.noEpisode')} />
      {facts.length > 0 && (
        <Section title={t('place.facts')}>
          <ListGroup>
            {facts.map((fact, index) => (
              <ListRow key={index} title={fact} titleVariant="excerpt" />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
