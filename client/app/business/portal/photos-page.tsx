import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { serverUrl } from '@/services/api/address';
import { useRemovePhotoMutation } from '@/services/api/business';

import { PhotoGrid } from '../editors/photo-grid';
import { PhotoPicker } from '../editors/photo-picker';
import { UploadList } from '../editors/upload-list';
import { useUploads } from '../editors/use-uploads';
import { Panel } from '../parts/panel';
import { useWords } from '../use-words';
import type { PageProps } from './venue-form';

export function PhotosPage({ venue: { photos } }: PageProps): ReactElement {
  const w = useWords();
  const uploads = useUploads();
  const [removePhoto] = useRemovePhotoMutation();
  const [removing, setRemoving] = useState<string>();
  const onTheirWay = uploads.list.filter(({ failure }) => !failure);

  return (
    <Panel>
      <PhotoGrid
        photos={photos.map(({ id, cardUrl }) => ({
          id,
          source: serverUrl(cardUrl),
        }))}
        onRemove={setRemoving}
      />
      <UploadList uploads={uploads} />
      <PhotoPicker
        count={photos.length + onTheirWay.length}
        onChoose={uploads.send}
      />
      {removing && (
        <ConfirmDialog
          title={w('photos.removeTitle')}
          message={w('photos.removeText')}
          confirmLabel={w('remove')}
          keepLabel={w('keep')}
          write={() => removePhoto(removing).unwrap()}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Panel>
  );
}
