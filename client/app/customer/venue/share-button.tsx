import type { Venue } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useVenueLink } from '@/hooks/use-venue-link';
import { shareLink } from '@/services/device/share';
import { showToast } from '@/services/toast';

export function ShareButton({ venue }: { venue: Venue }): ReactElement {
  const { t, locale } = useLanguage();
  const link = useVenueLink(venue.id);
  const [showingLink, setShowingLink] = useState(false);

  async function handleShare(): Promise<void> {
    const outcome = await shareLink(venue.name[locale], link);
    if (outcome === 'copied') showToast('success', t('venue.linkCopied'));
    setShowingLink(outcome === 'unavailable');
  }

  return (
    <>
      <IconButton
        icon="share-2"
        label={t('venue.share')}
        onPress={handleShare}
      />
      {showingLink && (
        <Dialog title={t('venue.share')} onClose={() => setShowingLink(false)}>
          <Text>{t('venue.copyLink')}</Text>
          <Text variant="label" selectable verbatim userText>
            {link}
          </Text>
        </Dialog>
      )}
    </>
  );
}
