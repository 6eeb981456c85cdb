import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ApiFailure, RequestFailure } from '../../api/ApiOutcome';
import { describeFailure } from './describeFailure';

interface ErrorState {
  fieldError?: string;
  requestFailure?: RequestFailure;
}

interface SignInErrors extends ErrorState {
  showFieldError: (message: string) => void;
  showFailure: (failure: ApiFailure) => void;
  clearErrors: () => void;
}

/** Holds a sign-in step's one error: a message beside its field, or a failure for a notice. */
export function useSignInErrors(): SignInErrors {
  const { t } = useTranslation();
  const [state, setState] = useState<ErrorState>({});

  return {
    ...state,
    showFieldError: (fieldError) => setState({ fieldError }),
    clearErrors: () => setState({}),

    showFailure(failure) {
      if (failure.result === 'undeliverableEmail' || failure.result === 'invalidCode') {
        setState({ fieldError: describeFailure(t, failure) });
      } else {
        // The keyboard would cover the notice.
        Keyboard.dismiss();
        setState({ requestFailure: failure });
      }
    },
  };
}
