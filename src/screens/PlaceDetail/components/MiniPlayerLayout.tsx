import { observer } from 'mobx-react-lite';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { BottomBar } from '../../../components/layout/BottomBar';
import { MiniPlayer } from '../../../components/player/MiniPlayer';
import { useStores } from '../../../hooks/useStores';

/** Puts the mini player below `children` during a narration or a walk. */
export const MiniPlayerLayout = observer(function MiniPlayerLayout({
  children,
}: {
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const { player, walk } = useStores();
  const hasMiniPlayer = walk.isActive || player.narration !== undefined;
  return (
    <View style={styles.screen}>
      <SafeAreaInsetsContext
        value={hasMiniPlayer ? { ...insets, bottom: 0 } : insets}
      >
        {children}
      </SafeAreaInsetsContext>
      {hasMiniPlayer && (
        <BottomBar style={{ paddingBottom: insets.bottom }}>
          <MiniPlayer />
        </BottomBar>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ screen: { flex: 1 } });
