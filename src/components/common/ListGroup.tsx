import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

export function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

export interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a line between each pair. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface ListGroupItemProps extends ListGroupProps {
  index: number;
  itemCount: number;
}

/** One slice of a `ListGroup`, for rows in a virtualised list. */
export function ListGroupItem({ children, index, itemCount }: ListGroupItemProps): ReactElement {
  const topClass = index === 0 ? 'rounded-t-card' : 'rounded-t-none';
  const bottomClass = index === itemCount - 1 ? 'rounded-b-card' : 'rounded-b-none';
  return (
    <View className={`bg-surface ${topClass} ${bottomClass}`}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
