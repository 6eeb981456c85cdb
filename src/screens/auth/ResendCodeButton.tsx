import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '../../api/ApiOutcome';
import { AppButton } from '../../components/AppButton';
import { SECOND_MS } from '../../domain/time';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../hooks/useServices';

/** A new code voids the previous one, so the previous mail gets this long to arrive. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendCodeButtonProps {
  email: string;
  isDisabled: boolean;
  onSent: () => void;
  onFailure: (failure: ApiFailure) => void;
}

export function ResendCodeButton({
  email,
  isDisabled,
  onSent,
  onFailure,
}: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useServices();
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAt + RESEND_DELAY_MS);
  const isWaiting = remainingSeconds > 0;

  const { run, isPending } = useAsyncAction('signIn.resendCode', async () => {
    const outcome = await signIn.requestCode(email);
    if (outcome.result !== 'success') return onFailure(outcome);
    setSentAt(Date.now());
    onSent();
  });

  return (
    <AppButton
      variant="link"
      label={
        isWaiting
          ? t('auth.code.resendCountdown', { count: remainingSeconds })
          : t('auth.code.resend')
      }
      isPending={isPending}
      isDisabled={isDisabled || isWaiting}
      onPress={run}
    />
  );
}
