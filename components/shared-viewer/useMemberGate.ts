import { type Href, router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';

export interface MemberGate {
  isMember: boolean;
  startSignIn: () => void;
  /** Explains why, and then starts sign-in. */
  promptSignIn: () => Promise<void>;
  /** Opens a member-only screen, or prompts a visitor to sign in. */
  openScreen: (href: Href) => void;
  navigateBack: () => void;
}

/**
 * Sign-in and onboarding open above the calling screen. The root layout's guards remove each one
 * when it is complete, which reveals the calling screen as the visitor left it.
 */
export function useMemberGate(): MemberGate {
  const { t } = useTranslation();
  const isOnboarded = useSessionStore(({ session }) => session?.isOnboarded);
  const isSigningIn = useRef(false);
  const entryPath = isOnboarded === false ? '/onboarding' : '/sign-in';

  useEffect(() => {
    if (isSigningIn.current && isOnboarded === false) router.push('/onboarding');
    isSigningIn.current = false;
  }, [isOnboarded]);

  function startSignIn(): void {
    isSigningIn.current = true;
    router.push(entryPath);
  }

  async function promptSignIn(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('share.viewer.signInTitle'),
      message: t('share.viewer.signInMessage'),
      confirmLabel: t('share.viewer.signIn'),
    });
    if (isConfirmed) startSignIn();
  }

  return {
    isMember: isOnboarded === true,
    startSignIn,
    promptSignIn,
    openScreen: (href) => (isOnboarded ? router.push(href) : void promptSignIn()),
    navigateBack: () => (router.canGoBack() ? router.back() : router.replace(isOnboarded ? '/' : entryPath)),
  };
}
