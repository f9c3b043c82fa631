import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/empty-state';
import { AccentContext } from '@/hooks/use-accent';
import { useUser } from '@/hooks/use-session';
import { useAppSelector } from '@/hooks/use-store';
import { selectVenueDraft } from '@/services/store/venue-draft';

import { SignInFlow } from '../auth/sign-in-flow';
import { Landing } from './landing';
import { InboxButton } from './parts/inbox-button';
import { SiteFrame } from './parts/site-frame';
import { Portal } from './portal/portal';
import { useWords } from './use-words';
import { LaunchDialog } from './wizard/launch-dialog';
import { Wizard } from './wizard/wizard';

/** Who is looking decides the page: a visitor's, the wizard, a colleague's or the owner's portal. */
function Pages(): ReactElement {
  const w = useWords();
  const user = useUser();
  const draft = useAppSelector(selectVenueDraft);
  const [started, setStarted] = useState(draft !== null);
  const [visitorId, setVisitorId] = useState(user?.id);

  if (visitorId !== user?.id) {
    setVisitorId(user?.id);
    if (!user) setStarted(false);
  }

  if (user?.isOwner)
    return (
      <>
        <Portal key={user.id} />
        {draft?.sent && user.venueId && <LaunchDialog venueId={user.venueId} />}
      </>
    );
  if (user?.venueId)
    return (
      <SiteFrame title={w('name')}>
        <EmptyState
          icon="users"
          title={w('colleague.title')}
          message={w('colleague.text')}
        >
          <InboxButton />
        </EmptyState>
      </SiteFrame>
    );
  if (!started) return <Landing onStart={() => setStarted(true)} />;

  const handleLeave = (): void => setStarted(false);
  return user ? (
    <Wizard key={user.id} onLeave={handleLeave} />
  ) : (
    <SignInFlow reason="business" onBack={handleLeave} />
  );
}

export function Website(): ReactElement {
  return (
    <AccentContext value="green">
      <Pages />
    </AccentContext>
  );
}
