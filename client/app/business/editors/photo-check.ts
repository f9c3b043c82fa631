import { LIMITS } from '@venue-booking/core';

import { useLanguage } from '@/hooks/use-language';
import type { Failure } from '@/services/api/failure';

import { useWords } from '../use-words';

export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const PHOTO_MEGABYTES = LIMITS.photoBytes / 1024 / 1024;

/** Refuses a file as the server would, before any of it is sent. */
export async function checkPhoto(file: File): Promise<Failure | null> {
  if (!PHOTO_TYPES.includes(file.type))
    return { code: 'invalid_input', fields: { photo: 'unsupported_image' } };
  if (file.size > LIMITS.photoBytes) return { code: 'too_large' };
  try {
    (await createImageBitmap(file)).close();
    return null;
  } catch {
    return { code: 'invalid_input', fields: { photo: 'damaged_image' } };
  }
}

/** Names why a photo was refused, here or by the server. */
export function usePhotoCause(): (failure: Failure) => string {
  const language = useLanguage();
  const w = useWords();
  return (failure) => {
    if (failure.code === 'too_large')
      return w('photos.tooLarge', { megabytes: PHOTO_MEGABYTES });
    if (failure.code === 'limit_reached')
      return w('photos.tooMany', { most: LIMITS.photos });
    const code = failure.fields?.photo;
    if (code === 'too_big') return w('photos.tooManyPixels');
    return language.fieldError(code) ?? language.failure(failure);
  };
}
