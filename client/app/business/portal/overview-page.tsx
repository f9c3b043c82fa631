import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useTransition } from 'react';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Tag } from '@/components/tag';
import { VenueHeading } from '@/components/venue-heading';
import { useFailureToast } from '@/hooks/use-failure-toast';

import { RamadanPrompt } from '../editors/ramadan-prompt';
import { InboxButton } from '../parts/inbox-button';
import { Panel } from '../parts/panel';
import { VenueLink } from '../parts/venue-link';
import { useWords } from '../use-words';
import { type PageProps, useSaveVenue } from './venue-form';

const STATUS_TONES = {
  live: 'green',
  paused: 'warning',
  suspended: 'danger',
} as const;

function PauseButton({ paused }: { paused: boolean }): ReactElement {
  const w = useWords();
  const save = useSaveVenue();
  const toastFailure = useFailureToast();
  const [busy, start] = useTransition();
  return (
    <Row>
      <Button
        variant="outline"
        icon={paused ? 'play' : 'pause'}
        label={w(paused ? 'overview.resume' : 'overview.pause')}
        busy={busy}
        needsConnection
        onPress={() =>
          start(() => save({ paused: !paused }).catch(toastFailure))
        }
      />
    </Row>
  );
}

export function OverviewPage({ venue }: PageProps): ReactElement {
  const w = useWords();
  const navigation = useNavigation();
  const save = useSaveVenue();
  const ownStatus = venue.paused ? 'paused' : 'live';
  const status = venue.suspended ? 'suspended' : ownStatus;

  return (
    <>
      <Panel>
        <VenueHeading
          venue={venue}
          tag={
            <Tag tone={STATUS_TONES[status]} label={w(`overview.${status}`)} />
          }
        />
        {status !== 'live' && (
          <Notice
            tone={STATUS_TONES[status]}
            message={w(`overview.${status}Text`)}
          >
            {status === 'paused' && <PauseButton paused />}
          </Notice>
        )}
        <Row wrap>
          <InboxButton />
          {status === 'live' && (
            <Button
              variant="outline"
              icon="eye"
              label={w('overview.view')}
              onPress={() =>
                navigation.navigate('Venue', { venueId: venue.id })
              }
            />
          )}
        </Row>
      </Panel>
      <RamadanPrompt
        schedule={venue}
        onSave={(specialHours) => save({ specialHours })}
      />
      <Panel title={w('link.title')} lead={w('link.lead')}>
        <VenueLink venueId={venue.id} />
      </Panel>
      {status === 'live' && (
        <Panel title={w('overview.pauseTitle')} lead={w('overview.pauseText')}>
          <PauseButton paused={false} />
        </Panel>
      )}
    </>
  );
}
