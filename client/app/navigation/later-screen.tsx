import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { CrashBoundary } from '@/components/crash-boundary';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';

type LaterScreens = typeof import('../later-screens');

let loaded: LaterScreens | undefined;

export async function loadLaterScreens(): Promise<LaterScreens> {
  loaded = await import('../later-screens');
  return loaded;
}

// Not React.lazy, whose fallback shows for 300 ms even when the code is already here.
function WhenLoaded({
  name,
  props,
}: {
  name: keyof LaterScreens;
  props: object;
}): ReactElement {
  const [screens, setScreens] = useState(loaded);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!screens) loadLaterScreens().then(setScreens, showBoundary);
  }, [screens, showBoundary]);

  if (!screens) {
    return (
      <Screen title="" hideTitle onBack={null}>
        <Skeleton />
      </Screen>
    );
  }
  const Loaded = screens[name] as ComponentType;
  return <Loaded {...props} />;
}

/** Stands for a screen that the web fetches only after its first one is up. */
export function laterScreen<Name extends keyof LaterScreens>(
  name: Name,
): LaterScreens[Name] {
  return function LaterScreen(props: object): ReactElement {
    return (
      <CrashBoundary>
        <WhenLoaded name={name} props={props} />
      </CrashBoundary>
    );
  } as LaterScreens[Name];
}
