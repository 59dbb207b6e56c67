import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { IconLabel } from '../../../components/IconLabel';
import { Typography } from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/format';
import type { ReportItem } from '../../../stores/library/ReportStore';
import type { Tone } from '../../../theme/surfaces';
import { RADII, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

const STATE_TONES: Record<ReportItem['state'], Tone> = {
  waitingToSend: 'muted',
  open: 'accentSoft',
  confirmed: 'secondary',
  rejected: 'danger',
};

export function ReportRow({ report }: { report: ReportItem }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate } = useFormat();
  const { category, createdAt, episodeTitle, note, rejectionReason, state } =
    report;
  return (
    <View accessible style={styles.row}>
      <View>
        <View style={styles.heading}>
          <Typography variant="itemTitle" style={styles.title}>
            {episodeTitle}
          </Typography>
          <Badge
            label={t(`library.reportState.${state}`)}
            tone={STATE_TONES[state]}
          />
        </View>
        <Typography variant="caption" color="textMuted">
          {joinDetails(
            t(`report.categories.${category}`),
            formatDate(createdAt),
          )}
        </Typography>
      </View>
      {note ? <Typography>{note}</Typography> : null}
      {state === 'confirmed' && (
        <IconLabel
          icon="check-circle-outline"
          color="onSecondary"
          label={t('library.reportConfirmed')}
        />
      )}
      {rejectionReason ? (
        <View style={[styles.reason, { backgroundColor: palette.background }]}>
          <Typography variant="label" color="textMuted">
            {t('library.reviewerReason')}
          </Typography>
          <Typography>{rejectionReason}</Typography>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: 2,
  },
  title: { flexShrink: 1 },
  reason: { padding: SPACING.md, borderRadius: RADII.thumbnail },
});
