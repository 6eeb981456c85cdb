import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';

interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is pending, so that a double tap submits once. */
  run: (...parameters: Arguments) => void;
  isPending: boolean;
}

/** Wraps a button's action. A rejection shows `failureText` and is reported as `operationName`. */
export function useAsyncAction<Arguments extends unknown[]>(
  operationName: string,
  action: (...parameters: Arguments) => Promise<void>,
  failureText?: string,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const showSnackbar = useSnackbar();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before React renders the pending state.
  const isRunningRef = useRef(false);

  async function runAction(parameters: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      crashReporter.reportError(error, operationName);
      showSnackbar({ text: failureText ?? t('common.actionFailed') });
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run: (...parameters) => void runAction(parameters), isPending };
}
