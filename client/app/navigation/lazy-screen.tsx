import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';

import { CrashBoundary } from '@/components/crash-boundary';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';

/** A screen that the web fetches when it is first opened, to keep the first load small. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Loaded = lazy(async () => ({ default: await load() }));

  return function LazyScreen(props: Props): ReactElement {
    const waiting = (
      <Screen title="" hideTitle onBack={null}>
        <Skeleton />
      </Screen>
    );
    return (
      <CrashBoundary>
        <Suspense fallback={waiting}>
          <Loaded {...props} />
        </Suspense>
      </CrashBoundary>
    );
  };
}
