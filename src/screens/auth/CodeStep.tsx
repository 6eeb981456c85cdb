import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { CodeField } from '../../components/form/CodeField';
import { FieldError } from '../../components/form/FieldError';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CODE_LENGTH } from '../../domain/credentials';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';
import { ResendCodeButton } from './ResendCodeButton';
import { FailureNotice } from './SignInNotices';
import type { SignInStepProps } from './SignInStepProps';
import { useSignInErrors } from './useSignInErrors';

export function CodeStep({ route, navigation }: SignInStepProps<'Code'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { signIn } = useServices();
  const [code, setCode] = useState('');
  const [hasResentCode, setHasResentCode] = useState(false);
  const errors = useSignInErrors();

  const verification = useAsyncAction('signIn.verifyCode', async (digits: string) => {
    if (digits.length < CODE_LENGTH) return errors.showFieldError(t('auth.code.incomplete'));

    errors.clearErrors();
    const outcome = await signIn.signInWithCode(email, digits);
    // A full field would ignore the next typed or pasted code.
    if (outcome.result === 'invalidCode') setCode('');
    if (outcome.result !== 'success') errors.showFailure(outcome);
  });

  function changeCode(digits: string): void {
    if (verification.isPending || digits === code) return;
    setCode(digits);
    errors.clearErrors();
    if (digits.length === CODE_LENGTH) verification.run(digits);
  }

  function handleCodeResent(): void {
    setCode('');
    setHasResentCode(true);
    AccessibilityInfo.announceForAccessibility(t('auth.code.resent'));
    errors.clearErrors();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('auth.title')} />}
      footer={
        <AppButton
          label={t('auth.code.submit')}
          isPending={verification.isPending}
          onPress={() => verification.run(code)}
        />
      }
    >
      <View style={styles.introduction}>
        <IconDisc icon="email-fast-outline" color="secondary" size={72} />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {t('auth.code.title')}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {t('auth.code.sentTo')}
        </AppText>
        <AppText variant="bodyStrong" isCentered style={styles.email}>
          {email}
        </AppText>
      </View>
      <CodeField
        autoFocus
        autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
        label={t('auth.code.label')}
        code={code}
        hasError={errors.fieldError !== undefined}
        onChangeCode={changeCode}
      />
      <FieldError message={errors.fieldError} />
      {errors.requestFailure && <FailureNotice failure={errors.requestFailure} />}
      {!errors.fieldError && !errors.requestFailure && (
        <AppText variant="detail" color={hasResentCode ? 'normal' : 'onSurfaceVariant'} isCentered>
          {t(hasResentCode ? 'auth.code.resent' : 'auth.code.hint')}
        </AppText>
      )}
      <View>
        <ResendCodeButton
          email={email}
          isDisabled={verification.isPending}
          onSent={handleCodeResent}
          onFailure={errors.showFailure}
        />
        <AppButton
          variant="link"
          label={t('auth.code.changeEmail')}
          onPress={() => navigation.popTo('Email')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 2, paddingVertical: spacing.gap },
  title: { marginTop: spacing.card, marginBottom: spacing.xs },
  email: { alignSelf: 'stretch' },
});
