import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from './Card';

interface ListGroupItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One slice of a grouped list. Use it directly as a FlashList item. */
export function ListGroupItem({
  index,
  itemCount,
  children,
}: ListGroupItemProps): ReactElement {
  return (
    <Card
      style={[
        index > 0 && styles.joinedTop,
        index < itemCount - 1 && styles.joinedBottom,
      ]}
    >
      {children}
    </Card>
  );
}

/** A card with a divider between its children. */
export function ListGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  joinedTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
