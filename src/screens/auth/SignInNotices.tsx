import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import type { RequestFailure } from '../../api/ApiOutcome';
import type { IconName } from '../../components/Icon';
import { NoticeCard } from '../../components/NoticeCard';
import type { DeletionScope } from '../../services/account/deletionService';
import type { Tone } from '../../theme/tones';
import { describeFailure } from './describeFailure';

const FAILURE_ICONS: Record<RequestFailure['result'], IconName> = {
  offline: 'wifi-off',
  serverError: 'cloud-alert',
  rateLimited: 'timer-sand',
  passkeyFailed: 'key-alert',
  sessionExpired: 'bell-off',
};

interface AnnouncedNoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

function AnnouncedNotice({ tone, icon, title, message }: AnnouncedNoticeProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View role="alert">
      <NoticeCard isProminent tone={tone} icon={icon} title={title} message={message} />
    </View>
  );
}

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
