import type { FieldCode } from '@venue-booking/core';
import type { NewVenue } from '@venue-booking/core/schemas';
import { type ReactElement, useEffect, useState } from 'react';

import { useFailureToast } from '@/hooks/use-failure-toast';
import { useAppDispatch } from '@/hooks/use-store';
import { useRegisterVenueMutation } from '@/services/api/business';
import { failureOf, isInconclusive } from '@/services/api/failure';
import { type ChosenPhoto, draftPhotos } from '@/services/store/draft-photos';
import { draftChanged } from '@/services/store/venue-draft';
import { showToast } from '@/services/toast';

import { PhotoGrid } from '../editors/photo-grid';
import { PhotoPicker } from '../editors/photo-picker';
import { Panel } from '../parts/panel';
import { useWords } from '../use-words';
import { StepPage } from './step-page';
import { VenuePreview } from './venue-preview';

interface PreviewStepProps {
  venue: NewVenue;
  onBack(): void;
  onPhoneRefused(code: FieldCode): void;
}

export function PreviewStep({
  venue,
  onBack,
  onPhoneRefused,
}: PreviewStepProps): ReactElement {
  const w = useWords();
  const dispatch = useAppDispatch();
  const toastFailure = useFailureToast();
  const [register, { isLoading }] = useRegisterVenueMutation();
  const [photos, setPhotos] = useState<ChosenPhoto[]>([]);

  useEffect(() => void draftPhotos.read().then(setPhotos), []);

  async function handleChoose(photo: ChosenPhoto): Promise<void> {
    try {
      await draftPhotos.add(photo);
      setPhotos((kept) => [...kept, photo]);
    } catch {
      showToast('error', w('photos.notKept'));
    }
  }

  async function handleRemove(id: string): Promise<void> {
    await draftPhotos.remove(id);
    setPhotos((kept) => kept.filter((photo) => photo.id !== id));
  }

  async function handlePublish(): Promise<void> {
    dispatch(draftChanged({ sent: true }));
    const { error } = await register(venue);
    if (!error) return;

    const failure = failureOf(error);
    dispatch(draftChanged({ sent: isInconclusive(failure) }));
    if (failure.fields?.phone) onPhoneRefused(failure.fields.phone);
    else toastFailure(failure);
  }

  return (
    <StepPage
      step="preview"
      busy={isLoading}
      onBack={onBack}
      onNext={handlePublish}
    >
      <Panel title={w('photos.title')}>
        <PhotoGrid
          photos={photos.map(({ id, file }) => ({ id, source: file }))}
          onRemove={handleRemove}
        />
        <PhotoPicker count={photos.length} onChoose={handleChoose} />
      </Panel>
      <Panel title={w('wizard.asSeen')}>
        <VenuePreview venue={venue} cover={photos[0]?.file} />
      </Panel>
    </StepPage>
  );
}
