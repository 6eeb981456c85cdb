import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { CODE_LENGTH } from '../../domain/credentials';
import { SECOND_MS } from '../../domain/time';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../hooks/useServices';
import type { PairingOutcome } from '../../services/pairingService';

type Authenticate = (code: string, signal: AbortSignal) => Promise<PairingOutcome>;

export interface PairingAttempt {
  code: string;
  /** Cleared when `code` is edited. */
  codeError: 'incomplete' | 'rejected' | null;
  /** Null before the first attempt and while one is pending. */
  outcome: PairingOutcome | null;
  remainingLockSeconds: number;
  changeCode: (code: string) => void;
  /** Shows the error of an incomplete code, and returns whether there is none. */
  validateCode: () => boolean;
  submitCode: (authenticate: Authenticate) => Promise<void>;
}

/** Holds a pairing code and the hub's answer to it. Leaving the screen aborts a pending attempt. */
export function usePairingAttempt(): PairingAttempt {
  const { deviceControls } = useServices();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<PairingAttempt['codeError']>(null);
  const [outcome, setOutcome] = useState<PairingOutcome | null>(null);
  const [lockEndsAt, setLockEndsAt] = useState<number | null>(null);
  const remainingLockSeconds = useCountdown(lockEndsAt);
  const controllerRef = useRef<AbortController>(null);

  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  return {
    code,
    codeError,
    outcome,
    remainingLockSeconds,

    changeCode(newCode) {
      setCode(newCode);
      if (newCode !== code) setCodeError(null);
    },

    validateCode() {
      const isComplete = code.length === CODE_LENGTH;
      setCodeError(isComplete ? null : 'incomplete');
      return isComplete;
    },

    async submitCode(authenticate) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setOutcome(null);
      const newOutcome = await authenticate(code, controller.signal);
      if (controller.signal.aborted) return;

      setOutcome(newOutcome);
      const { result } = newOutcome;
      if (result === 'paired') deviceControls.playSuccessHaptic();
      if (result === 'refused' || result === 'locked') setCodeError('rejected');
      if (result === 'locked') setLockEndsAt(Date.now() + newOutcome.retryAfterSeconds * SECOND_MS);
    },
  };
}
