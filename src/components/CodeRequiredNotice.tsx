import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from './NoticeCard';

interface CodeRequiredNoticeProps {
  vehicleId: string;
  title: string;
}

/** Opens the pairing code form for a vehicle whose hub has refused the stored code. */
export function CodeRequiredNotice({ vehicleId, title }: CodeRequiredNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <NoticeCard
      isProminent
      tone="warning"
      icon="key-alert"
      title={title}
      message={t('connection.codeRequired.message')}
      onPress={() => navigation.navigate('PairingCode', { vehicleId })}
    />
  );
}
