import {
  createContext,
  Fragment,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Layers = Record<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(
  () => undefined,
);

/**
 * Draws the content of every `Portal` above `children`. React Native's `Modal`
 * would cover toasts, and iOS cannot present one while another is closing.
 */
export function PortalHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [layers, setLayers] = useState<Layers>({});
  const entries = Object.entries(layers);
  return (
    <SetLayersContext value={setLayers}>
      <View
        aria-hidden={entries.length > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {entries.map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </SetLayersContext>
  );
}

/** `children` receive the contexts of the host, not those of the screen. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [id]: children }));
  }, [children, id, setLayers]);
  useLayoutEffect(
    () => () => setLayers(({ [id]: _removed, ...layers }) => layers),
    [id, setLayers],
  );
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
