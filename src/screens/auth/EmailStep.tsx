import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { parseEmail } from '../../domain/credentials';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { EmailField } from './EmailField';
import { SignInHero } from './SignInHero';
import { DeletionNotice, FailureNotice } from './SignInNotices';
import type { SignInStepProps } from './SignInStepProps';
import { useSignInErrors } from './useSignInErrors';

export function EmailStep({ navigation }: SignInStepProps<'Email'>): ReactNode {
  const { t } = useTranslation();
  const { signIn, deletion } = useServices();
  const hasSessionExpired = useSessionState('hasSessionExpired');
  const { completedScope } = useStore(deletion.store);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [emailText, setEmailText] = useState('');
  const errors = useSignInErrors();

  const codeRequest = useAsyncAction('signIn.requestCode', async () => {
    const email = parseEmail(emailText);
    if (email === null) return errors.showFieldError(t('auth.email.invalid'));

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

  function renderNotice(): ReactNode {
    if (errors.requestFailure) return <FailureNotice failure={errors.requestFailure} />;
    if (completedScope) return <DeletionNotice scope={completedScope} />;
    return hasSessionExpired ? <FailureNotice failure={{ result: 'sessionExpired' }} /> : null;
  }

  const notice = renderNotice();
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
      <SignInHero hasNotice={notice !== null} />
      {notice}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.gap } });
