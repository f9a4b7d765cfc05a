import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from '../Card';
import { Divider } from '../Divider';

interface RowGroupProps {
  isMuted?: boolean;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ isMuted, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isMuted={isMuted}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
