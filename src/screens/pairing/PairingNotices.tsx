import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncedNotice } from '../../components/AnnouncedNotice';
import { NoticeCard } from '../../components/NoticeCard';

const SECONDS_PER_MINUTE = 60;

const FAILURE_ICONS = {
  linkLost: 'access-point-off',
  incompatible: 'link-variant-off',
  saveFailed: 'database-alert',
} as const;

export function PairingLockNotice({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const minutes = Math.floor(remainingSeconds / SECONDS_PER_MINUTE);
  const seconds = String(remainingSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return (
    <NoticeCard
      isProminent
      tone="warning"
      icon="lock-clock"
      title={t('pairing.locked.title', { minutes, seconds })}
      message={t('pairing.locked.message')}
    />
  );
}

interface PairingFailureNoticeProps {
  failure: keyof typeof FAILURE_ICONS;
}

export function PairingFailureNotice({ failure }: PairingFailureNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <AnnouncedNotice
      tone="warning"
      icon={FAILURE_ICONS[failure]}
      title={t(`pairing.failures.${failure}.title`)}
      message={t(`pairing.failures.${failure}.message`)}
    />
  );
}
