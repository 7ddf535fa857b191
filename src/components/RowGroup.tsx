import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: 2 } });
