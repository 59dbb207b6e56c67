import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/controls/IconAction';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';
import { WalkContent } from './components/WalkContent';

export const PastWalkScreen = observer(function PastWalkScreen({
  navigation,
  route,
}: ScreenProps<'PastWalk'>) {
  const { walkId } = route.params;
  const { t } = useTranslation();
  const { walkHistory } = useStores();
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const walk = walkHistory.getWalk(walkId);

  function deleteWalk(): void {
    navigation.goBack();
    walkHistory.deleteWalk(walkId);
  }

  if (!walk) {
    return (
      <StackScreen>
        <EmptyState icon="walk" title={t('errors.notFound')} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      isScrollable={false}
      headerAction={
        <IconAction
          isInline
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => setIsDeleteSheetVisible(true)}
        />
      }
    >
      <WalkContent walk={walk} />
      <ConfirmSheet
        isVisible={isDeleteSheetVisible}
        title={t('library.walk.deleteTitle')}
        message={t('library.walk.deleteMessage')}
        confirmLabel={t('library.walk.delete')}
        isDestructive
        onConfirm={deleteWalk}
        onClose={() => setIsDeleteSheetVisible(false)}
      />
    </StackScreen>
  );
});
