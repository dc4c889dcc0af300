import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

type Props = { children: ReactNode };

/** A card with a divider between each two children. */
export default function ListCard({ children }: Props) {
  const rows = Children.toArray(children);
  return (
    <Card style={styles.card}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
