import type { NavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useAppSelector } from '@/hooks/use-store';

import { LanguageStep } from './language-step';
import { LocationStep } from './location-step';

interface LayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/**
 * The tabs' `layout`. The first launch stands only in the way of Home, so that someone who
 * came by a shared link can book, and see that booking, without ever meeting it.
 */
export function firstLaunchLayout(props: LayoutProps): ReactElement {
  return <FirstLaunchGate {...props} />;
}

function FirstLaunchGate({ state, children }: LayoutProps): ReactNode {
  const done = useAppSelector(({ place }) => place.source !== null);
  return done || state.routes[state.index]?.name !== 'Home' ? (
    children
  ) : (
    <FirstLaunch />
  );
}

function FirstLaunch(): ReactElement {
  // The saved choice is what marks this step done, as choosing may reload the app.
  const hasLanguage = useAppSelector(
    ({ settings }) => settings.locale !== null,
  );
  const [wentBack, setWentBack] = useState(false);

  return hasLanguage && !wentBack ? (
    <LocationStep onBack={() => setWentBack(true)} />
  ) : (
    <LanguageStep onChosen={() => setWentBack(false)} />
  );
}
