import type { Flow } from '../../components/navigation/types';
import type { Session } from '../../domain/records';
import { CreateOrganizationScreen } from './CreateOrganizationScreen';
import { JoinScreen } from './JoinScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInNameScreen } from './SignInNameScreen';
import { SignInPinScreen } from './SignInPinScreen';
import { SignInResetPinScreen } from './SignInResetPinScreen';
import { SignInScreen } from './SignInScreen';

/** `session` stays in memory until the server has confirmed the PIN. */
type StepParams = { session: Session };

export type AuthParams = {
  SignIn: undefined;
  SignInCode: { email: string };
  Join: StepParams;
  CreateOrganization: StepParams;
  SignInName: StepParams;
  SignInPin: StepParams;
  SignInResetPin: StepParams;
};

/** The signed-in stack has these screens too, for a user whose token has ended. */
export const authFlow: Flow<AuthParams> = {
  screens: {
    SignIn: SignInScreen,
    SignInCode: SignInCodeScreen,
    Join: JoinScreen,
    CreateOrganization: CreateOrganizationScreen,
    SignInName: SignInNameScreen,
    SignInPin: SignInPinScreen,
    SignInResetPin: SignInResetPinScreen,
  },
};
