import {
  LICENSE_URLS,
  partitionSources,
  type Episode,
  type SourceRef,
} from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { joinDetails } from '../../i18n/format';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from '../controls/Touchable';
import { Badge } from '../feedback/Badge';
import { Icon, type IconName } from '../Icon';
import { Section } from '../layout/Section';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Typography } from '../Typography';

const PROVIDER_ICONS: Record<SourceRef['provider'], IconName> = {
  Wikipedia: 'wikipedia',
  Wikidata: 'database-outline',
  Wikivoyage: 'compass-outline',
  OpenStreetMap: 'map-outline',
};

/** Links to each source and licence, with the notice that CC BY-SA requires. */
export function SourceList({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { citedSources, uncitedSources } = partitionSources(episode);
  const licenses = [...new Set(citedSources.map(({ license }) => license))];
  return (
    <View>
      <SourceGroup sources={citedSources} />
      {licenses.includes('CC BY-SA 4.0') && (
        <Typography variant="caption" color="textMuted" style={styles.notice}>
          {t('common.adaptationNotice')}
        </Typography>
      )}
      <View style={styles.licenses}>
        {licenses.map((license) => (
          <Touchable
            key={license}
            role="link"
            onPress={() => openLink(LICENSE_URLS[license])}
            style={styles.license}
          >
            <Typography variant="label" color="accentText">
              {license}
            </Typography>
            <Icon name="open-in-new" size={14} color="accentText" />
          </Touchable>
        ))}
      </View>
      {uncitedSources.length > 0 && (
        <Section title={t('common.furtherReading')}>
          <SourceGroup sources={uncitedSources} />
        </Section>
      )}
    </View>
  );
}

function SourceGroup({ sources }: { sources: SourceRef[] }): ReactElement {
  return (
    <ListGroup>
      {sources.map((source, index) => (
        <SourceRow key={index} source={source} />
      ))}
    </ListGroup>
  );
}

function SourceRow({ source }: { source: SourceRef }): ReactElement {
  const palette = usePalette();
  const openLink = useOpenLink();
  return (
    <ListRow
      role="link"
      title={source.title}
      titleVariant="bodyStrong"
      subtitle={joinDetails(source.provider, source.license)}
      leading={
        <View
          style={[styles.provider, { backgroundColor: palette.surfaceMuted }]}
        >
          <Icon name={PROVIDER_ICONS[source.provider]} size={22} />
        </View>
      }
      detail={
        source.language ? <Badge label={source.language.toUpperCase()} /> : null
      }
      onPress={() => openLink(source.url)}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.md },
  licenses: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  license: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  provider: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
  },
});
