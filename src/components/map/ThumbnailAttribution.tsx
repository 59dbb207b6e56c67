import { MAP_ATTRIBUTIONS } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Typography } from '../Typography';

/** Credits the map thumbnails of the list above it. */
export function ThumbnailAttribution(): ReactElement {
  return (
    <Typography
      variant="credit"
      color="textMuted"
      isCentered
      style={styles.notice}
    >
      {MAP_ATTRIBUTIONS.map(({ notice }) => notice).join(' ')}
    </Typography>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: SPACING.sm } });
