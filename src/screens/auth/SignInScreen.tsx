import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { CodeStep } from './CodeStep';
import { DeletionRejectedDialog } from './DeletionRejectedDialog';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { rejectedUserId } = useStore(useServices().deletion.store);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return (
    <>
      <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      {rejectedUserId !== null && <DeletionRejectedDialog userId={rejectedUserId} />}
    </>
  );
}
