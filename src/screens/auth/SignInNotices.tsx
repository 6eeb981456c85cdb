import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestFailure } from '../../api/ApiOutcome';
import { AnnouncedNotice } from '../../components/AnnouncedNotice';
import type { IconName } from '../../components/Icon';
import type { DeletionScope } from '../../services/account/deletionService';
import { describeFailure } from './describeFailure';

const FAILURE_ICONS: Record<RequestFailure['result'], IconName> = {
  offline: 'wifi-off',
  serverError: 'cloud-alert',
  rateLimited: 'timer-sand',
  passkeyFailed: 'key-alert',
  sessionExpired: 'bell-off',
};

export function FailureNotice({ failure }: { failure: RequestFailure }): ReactNode {
  const { t } = useTranslation();
  return (
    <AnnouncedNotice
      tone="warning"
      icon={FAILURE_ICONS[failure.result]}
      title={t(`auth.noticeTitles.${failure.result}`)}
      message={describeFailure(t, failure)}
    />
  );
}

export function DeletionNotice({ scope }: { scope: DeletionScope }): ReactNode {
  const { t } = useTranslation();
  return (
    <AnnouncedNotice
      tone="normal"
      icon="check"
      title={t(`account.deletion.completed.${scope}.title`)}
      message={t(`account.deletion.completed.${scope}.message`)}
    />
  );
}
