import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import type { RequestFailure } from '../../api/ApiOutcome';
import type { IconName } from '../../components/Icon';
import { NoticeCard } from '../../components/NoticeCard';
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
  const title = t(`auth.noticeTitles.${failure.result}`);
  const message = describeFailure(t, failure);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View role="alert">
      <NoticeCard
        isProminent
        tone="warning"
        icon={FAILURE_ICONS[failure.result]}
        title={title}
        message={message}
      />
    </View>
  );
}
