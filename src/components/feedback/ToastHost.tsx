import { observer } from 'mobx-react-lite';
import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootStore } from '../../hooks/useStores';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import type { Toast } from '../../stores/ToastStore';
import { getFloatingStyle, TONES } from '../../theme/surfaces';
import { useIsStacked } from '../../theme/textScale';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from '../controls/Touchable';
import { Typography } from '../Typography';

const CONFIRMATION_DURATION_MS = 4000;
/** Long enough to read an error or to reach Undo while walking. */
const EXTENDED_DURATION_MS = 8000;

/** Sets the height of the bar at the screen's bottom, which toasts stay above. */
export const ToastOffsetContext = createContext<(height: number) => void>(
  () => undefined,
);

export const ToastHost = observer(function ToastHost({
  children,
}: {
  children: ReactNode;
}) {
  const { services, toasts } = useRootStore();
  const { toast } = toasts;
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    return services.clock.startTimer(
      () => toasts.dismissToast(),
      toast.action || toast.isError
        ? EXTENDED_DURATION_MS
        : CONFIRMATION_DURATION_MS,
    );
  }, [services, toast, toasts]);

  return (
    <ToastOffsetContext value={setBarHeight}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        {toast && (
          <ToastView
            toast={toast}
            bottomOffset={Math.max(barHeight, insets.bottom)}
            onDismiss={() => toasts.dismissToast()}
          />
        )}
      </KeyboardAvoidingView>
    </ToastOffsetContext>
  );
});

interface ToastViewProps {
  toast: Toast;
  bottomOffset: number;
  onDismiss(): void;
}

function ToastView({
  toast: { message, isError, action },
  bottomOffset,
  onDismiss,
}: ToastViewProps): ReactElement {
  const palette = usePalette();
  const isStacked = useIsStacked();
  const opacity = useTransitionProgress(true);
  const { background, foreground } = TONES[isError ? 'danger' : 'inverse'];
  useAnnouncement(message);
  return (
    <Animated.View
      style={[
        styles.toast,
        !isStacked && styles.row,
        getFloatingStyle(palette),
        {
          opacity,
          marginBottom: bottomOffset + SPACING.md,
          backgroundColor: palette[background],
        },
      ]}
    >
      <Typography
        role="alert"
        variant="label"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Typography>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={[styles.action, isStacked && styles.stackedAction]}
        >
          <Typography
            variant="bodyStrong"
            color={foreground}
            style={styles.actionLabel}
          >
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: { marginHorizontal: SPACING.md, borderRadius: RADII.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, flexShrink: 1, padding: SPACING.lg },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  stackedAction: { alignSelf: 'flex-end', marginTop: -SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
