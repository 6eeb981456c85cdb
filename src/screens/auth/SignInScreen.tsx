import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { STACK_OPTIONS } from '../../routes';
import { CodeStep } from './CodeStep';
import { DeletionRejectedDialog } from './DeletionRejectedDialog';
import { EmailStep } from './EmailStep';
import type { SignInParamList } from './SignInStepProps';

const Stack = createStackNavigator<SignInParamList>();

export function SignInScreen(): ReactNode {
  const { rejectedUserId } = useStore(useServices().deletion.store);
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Email" component={EmailStep} />
        <Stack.Screen name="Code" component={CodeStep} />
      </Stack.Navigator>
      {rejectedUserId !== null && <DeletionRejectedDialog userId={rejectedUserId} />}
    </>
  );
}
