import type { StackScreenProps } from '@react-navigation/stack';

export type SignInParamList = {
  Email: undefined;
  Code: { email: string };
};

export type SignInStepProps<Step extends keyof SignInParamList> = StackScreenProps<
  SignInParamList,
  Step
>;
