import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const STEPS = [
  { name: 'leave', icon: 'exit-run' },
  { name: 'ignition', icon: 'fire-off' },
  { name: 'bottle', icon: 'propane-tank' },
  { name: 'help', icon: 'phone' },
] as const;

export function GasLeakSteps({ isUrgent }: { isUrgent: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t(isUrgent ? 'gasLeak.steps.urgentTitle' : 'gasLeak.steps.title')}>
      {STEPS.map(({ name, icon }) => (
        <ListRow
          key={name}
          accessible
          icon={icon}
          iconColor={isUrgent ? 'critical' : 'onSurfaceVariant'}
          title={t(`gasLeak.steps.${name}.title`)}
          description={t(`gasLeak.steps.${name}.description`)}
        />
      ))}
    </ListGroup>
  );
}
