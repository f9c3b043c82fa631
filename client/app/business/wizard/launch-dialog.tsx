import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Field } from '@/components/field';
import { Text } from '@/components/text';
import { useAppDispatch } from '@/hooks/use-store';
import { draftPhotos } from '@/services/store/draft-photos';
import { draftFinished } from '@/services/store/venue-draft';
import { showToast } from '@/services/toast';

import { UploadList } from '../editors/upload-list';
import { useUploads } from '../editors/use-uploads';
import { VenueLink } from '../parts/venue-link';
import { useWords } from '../use-words';

/** Gives the new venue's link while the draft's photos go up. The inbox waits for them, so that a reload comes back here. */
export function LaunchDialog({ venueId }: { venueId: string }): ReactElement {
  const w = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const uploads = useUploads(draftPhotos.remove);
  const uploading = uploads.list.some(({ failure }) => !failure);

  const sendPhotos = useEffectEvent(async () =>
    (await draftPhotos.read()).forEach(uploads.send),
  );
  useEffect(() => void sendPhotos(), []);

  function handleClose(): void {
    if (uploading) return showToast('info', w('wizard.stillUploading'));
    dispatch(draftFinished());
    navigation.navigate('Staff', { screen: 'Inbox' });
  }

  return (
    <Dialog
      title={w('wizard.live')}
      onClose={handleClose}
      footer={
        <Button
          grow
          label={w('wizard.done')}
          busy={uploading}
          onPress={handleClose}
        />
      }
    >
      <Text>{w('wizard.liveText')}</Text>
      <Field label={w('link.title')} hint={w('link.lead')}>
        <VenueLink venueId={venueId} />
      </Field>
      <UploadList uploads={uploads} />
    </Dialog>
  );
}
