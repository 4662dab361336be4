import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
