import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { RequestFailure } from '../../api/ApiOutcome';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { emailSchema } from '../../domain/credentials';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { EmailField } from './EmailField';
import { FailureNotice } from './FailureNotice';
import { SignInHero } from './SignInHero';
import type { SignInStepProps } from './SignInStepProps';
import { useSignInErrors } from './useSignInErrors';

const SESSION_EXPIRED: RequestFailure = { result: 'sessionExpired' };

export function EmailStep({ navigation }: SignInStepProps<'Email'>): ReactNode {
  const { t } = useTranslation();
  const { signIn, stores } = useServices();
  const hasSessionExpired = useStore(stores.session, (state) => state.hasSessionExpired);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [emailText, setEmailText] = useState('');
  const errors = useSignInErrors();
  const failure = errors.requestFailure ?? (hasSessionExpired ? SESSION_EXPIRED : undefined);

  const codeRequest = useAsyncAction('signIn.requestCode', async () => {
    const email = emailSchema.safeParse(emailText).data;
    if (email === undefined) return errors.showFieldError(t('auth.email.invalid'));

    errors.clearErrors();
    const outcome = await signIn.requestCode(email);
    if (outcome.result === 'success') navigation.navigate('Code', { email });
    else errors.showFailure(outcome);
  });

  const passkeySignIn = useAsyncAction('signIn.passkey', async () => {
    errors.clearErrors();
    const outcome = await signIn.signInWithPasskey();
    if (outcome.result !== 'success' && outcome.result !== 'cancelled') errors.showFailure(outcome);
  });

  function changeEmailText(text: string): void {
    setEmailText(text);
    errors.clearErrors();
  }

  const form = (
    <View style={styles.form}>
      <EmailField
        text={emailText}
        error={errors.fieldError}
        onChangeText={changeEmailText}
        onSubmit={codeRequest.run}
      />
      <AppButton
        label={t(codeRequest.isPending ? 'auth.email.sending' : 'auth.email.submit')}
        isPending={codeRequest.isPending}
        isDisabled={passkeySignIn.isPending}
        onPress={codeRequest.run}
      />
      {!isKeyboardVisible && (
        <>
          <AppButton
            variant="secondary"
            icon="account-key"
            label={t('auth.passkey')}
            isPending={passkeySignIn.isPending}
            isDisabled={codeRequest.isPending}
            onPress={passkeySignIn.run}
          />
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t('auth.privacy')}
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <Screen hasIconPattern footer={form}>
      <SignInHero hasNotice={failure !== undefined} />
      {failure && <FailureNotice failure={failure} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.gap } });
