import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card with a hairline between its children. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="px-4">
      {rows.map((row, index) => (
        <View key={row.key} className={`border-border ${index > 0 ? 'border-t' : ''}`}>
          {row}
        </View>
      ))}
    </Card>
  );
}
