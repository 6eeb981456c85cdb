import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../theme/metrics';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.card },
});
