import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { CodeStep } from './CodeStep';
import { DeletionRejectedDialog } from './DeletionRejectedDialog';
import { EmailStep } from './EmailStep';
import type { SignInParamList } from './SignInStepProps';

const Stack = createStackNavigator<SignInParamList>();

const STEP_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export function SignInScreen(): ReactNode {
  const { rejectedUserId } = useStore(useServices().deletion.store);
  return (
    <>
      <Stack.Navigator screenOptions={STEP_OPTIONS}>
        <Stack.Screen name="Email" component={EmailStep} />
        <Stack.Screen name="Code" component={CodeStep} />
      </Stack.Navigator>
      {rejectedUserId !== null && <DeletionRejectedDialog userId={rejectedUserId} />}
    </>
  );
}
