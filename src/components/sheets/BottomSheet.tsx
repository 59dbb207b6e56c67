import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { Portal } from './Portal';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  isVisible: boolean;
  /** Called for the scrim, a downward drag and Android's back button too. */
  onClose(): void;
}

interface BottomSheetProps extends SheetProps {
  title: string;
  /** The buttons below the scrolling body. A Close button by default. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  ...content
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const [isMounted, setIsMounted] = useState(false);
  // A closing sheet keeps its content, whose subject may be deleted by now.
  const lastContentRef = useRef(content);
  const { title, footer, children } = isVisible
    ? content
    : lastContentRef.current;

  useEffect(() => {
    if (isVisible) {
      lastContentRef.current = content;
    }
  });

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      setIsMounted(true);
    } else if (isMounted) {
      const timer = setTimeout(
        () => setIsMounted(false),
        ANIMATION_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
    return undefined;
  }, [isMounted, isVisible]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel
        isVisible={isVisible}
        title={title}
        onClose={onClose}
        footer={
          footer ?? (
            <Button
              variant="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          )
        }
      >
        {children}
      </SheetPanel>
    </Portal>
  );
}
