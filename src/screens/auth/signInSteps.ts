import type { AppNavigation } from '../../components/navigation/types';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import type { Session } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { completeSignIn } from '../../store/sessionThunks';

function getNextRouteName({ account }: Session): 'Join' | 'SignInName' | 'SignInPin' {
  if (account.orgId === null) return 'Join';
  return account.hasPin ? 'SignInPin' : 'SignInName';
}

/** Replaces the completed steps, which cannot be repeated, so Back returns to the email. */
export function openNextStep(navigation: AppNavigation, session: Session): void {
  // The user went back, or a concurrent reply has already opened the next step.
  if (!navigation.isFocused()) return;
  navigation.popTo('SignIn');
  navigation.navigate(getNextRouteName(session), { session });
}

/** Returns the function to call once the server has confirmed the PIN. */
export function useSignInCompletion(session: Session): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isCurrentUser = useAppSelector((state) => state.session.account?.id === session.account.id);
  return async () => {
    await dispatch(completeSignIn({ ...session, account: { ...session.account, hasPin: true } }));
    // Any other user gets a new navigator.
    if (!isCurrentUser) return;
    const { routes } = navigation.getState();
    navigation.pop(routes.length - routes.findIndex((route) => route.name === 'SignIn'));
  };
}
