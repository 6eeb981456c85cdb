import type { ReactNode } from 'react';

import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import type { HubControlProps } from './HubControlProps';
import { SensorRow } from './SensorRow';

export function SensorList({ simulator, hub }: HubControlProps): ReactNode {
  const { name, frames } = hub.definition;
  return (
    <ListGroup title={`Sensors of ${name}`}>
      {frames.map((frame) => (
        <SensorRow key={frame.s} simulator={simulator} hub={hub} healthyFrame={frame} />
      ))}
      {frames.length === 0 && (
        <ListRow title="No sensor package" description="This hub pairs and then sends nothing." />
      )}
    </ListGroup>
  );
}
