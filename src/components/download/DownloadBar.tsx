import type { Route } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootStore, useStores } from '../../hooks/useStores';
import { useTextScale } from '../../theme/textScale';
import { SPACING } from '../../theme/tokens';
import { useAppColorScheme } from '../../theme/usePalette';
import { IconAction } from '../controls/IconAction';
import { Typography } from '../Typography';
import { getDownloadStatus } from './downloadStatus';
import { DownloadStatusLine } from './DownloadStatusLine';
import { useRecoveryAction } from './useRecoveryAction';

/** With less width for the status, at scale 1, the actions move below it. */
const MIN_STATUS_WIDTH = 110;

interface DownloadBarProps {
  route: Route;
  /** Further `IconAction`s at the end of the row. */
  children?: ReactNode;
}

/** The state of a route's download, with the actions that it allows. */
export const DownloadBar = observer(function DownloadBar({
  route,
  children,
}: DownloadBarProps): ReactElement {
  const { t } = useTranslation();
  const { network } = useRootStore();
  const { downloads } = useStores();
  const colorScheme = useAppColorScheme();
  const statusWidth = MIN_STATUS_WIDTH * useTextScale();
  const download = downloads.getDownload({ type: 'route', id: route.id });
  const recoveryAction = useRecoveryAction(download);
  useAnnouncement(
    download && t(`downloads.status.${getDownloadStatus(download)}`),
  );

  return (
    <View style={styles.bar}>
      <View style={[styles.status, { flexBasis: statusWidth }]}>
        {download ? (
          <DownloadStatusLine download={download} />
        ) : (
          <Typography variant="caption" color="textMuted">
            {network.isOnline
              ? t('downloads.routeHint')
              : t('common.needsConnection')}
          </Typography>
        )}
      </View>
      <View style={styles.actions}>
        {!download && (
          <IconAction
            icon="tray-arrow-down"
            label={t('downloads.download')}
            color="accentText"
            onPress={() => downloads.downloadRoute(route, colorScheme)}
          />
        )}
        {recoveryAction && (
          <IconAction color="accentText" {...recoveryAction} />
        )}
        {download && download.state !== 'ready' && (
          <IconAction
            icon="close"
            label={t('common.cancel')}
            accessibilityLabel={t('downloads.cancel')}
            onPress={() => downloads.cancelDownload(download.target)}
          />
        )}
        {children}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  // The status takes the free width, unless the actions have their own line.
  status: { flexGrow: 100 },
  actions: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.md,
  },
});
