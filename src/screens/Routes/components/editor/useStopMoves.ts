import { type Place } from '@hereabouts/contracts';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { type IconName } from '../../../../components/Icon';
import { type RouteDraftStore } from '../../../../stores/planning/RouteDraftStore';

interface StopMove {
  name: string;
  icon: IconName;
  label: string;
  onPress(): void;
}

/** The moves that need no drag. The caller must be an `observer`. */
export function useStopMoves(
  draft: RouteDraftStore,
  index: number,
  place: Place,
): StopMove[] {
  const { t } = useTranslation();
  const lastIndex = draft.stops.length - 1;
  const moves = [
    { name: 'moveToStart', icon: 'arrow-collapse-up', toIndex: 0 },
    { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1 },
    { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1 },
    { name: 'moveToEnd', icon: 'arrow-collapse-down', toIndex: lastIndex },
  ] as const;
  return moves
    .filter(
      ({ toIndex }) =>
        toIndex !== index && toIndex >= 0 && toIndex <= lastIndex,
    )
    .map(({ name, icon, toIndex }) => ({
      name,
      icon,
      label: t(`routes.editor.${name}`),
      onPress() {
        draft.moveStop(index, toIndex);
        AccessibilityInfo.announceForAccessibility(
          `${t('map.stopNumber', { number: toIndex + 1 })}, ${place.name}`,
        );
      },
    }));
}
