import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { ScreenFooter } from '../../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRootStore } from '../../../hooks/useStores';

export const ReportConfirmation = observer(function ReportConfirmation() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { network } = useRootStore();
  useAnnouncement(t('report.thanks'));
  return (
    <ScreenFrame>
      <ScreenBody hasFooter>
        <EmptyState
          icon="check"
          title={t('report.thanks')}
          message={
            network.isOnline
              ? t('report.followUp')
              : t('report.followUpOffline')
          }
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </ScreenFooter>
    </ScreenFrame>
  );
});
