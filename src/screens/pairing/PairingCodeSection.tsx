import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CodeField } from '../../components/form/CodeField';
import { FieldError } from '../../components/form/FieldError';
import { CODE_LENGTH } from '../../domain/credentials';
import { spacing } from '../../theme/metrics';
import { FormSection } from './FormSection';
import { PairingFailureNotice, PairingLockNotice } from './PairingNotices';
import type { PairingAttempt } from './usePairingAttempt';

interface PairingCodeSectionProps {
  attempt: PairingAttempt;
  isEditable: boolean;
}

/** The code field, followed by the result of the last attempt. */
export function PairingCodeSection({ attempt, isEditable }: PairingCodeSectionProps): ReactNode {
  const { t } = useTranslation();
  const { codeError, outcome, remainingLockSeconds } = attempt;
  const result = outcome?.result;

  return (
    <FormSection
      title={t('pairing.code.label')}
      description={t('pairing.code.description', { length: CODE_LENGTH })}
    >
      <CodeField
        autoFocus
        autoComplete="off"
        label={t('pairing.code.label')}
        code={attempt.code}
        hasError={codeError !== null}
        editable={isEditable}
        onChangeCode={attempt.changeCode}
      />
      {(codeError !== null || result === 'refused') && (
        <View style={styles.feedback}>
          <FieldError
            message={codeError && t(`pairing.code.errors.${codeError}`, { length: CODE_LENGTH })}
          />
          {outcome?.result === 'refused' && (
            <AppText variant="label" color="onSurfaceVariant" style={styles.attemptCount}>
              {t('pairing.code.attemptsLeft', { count: outcome.remainingAttemptCount })}
            </AppText>
          )}
        </View>
      )}
      {remainingLockSeconds > 0 && <PairingLockNotice remainingSeconds={remainingLockSeconds} />}
      {(result === 'linkLost' || result === 'incompatible' || result === 'saveFailed') && (
        <PairingFailureNotice failure={result} />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  feedback: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  attemptCount: { marginStart: 'auto' },
});
