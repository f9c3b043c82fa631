import { MINUTE, type Photo } from '@venue-booking/core';

import type { ChosenPhoto } from '@/services/store/draft-photos';
import { sessionExpired, type SessionState } from '@/services/store/session';

import { serverUrl } from './address';
import { businessApi } from './business';
import { type Failure, failureOf } from './failure';

interface PhotoUpload extends ChosenPhoto {
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** Through XMLHttpRequest, as `fetch` cannot say how much has been sent. */
function post(
  { id, file, onProgress }: PhotoUpload,
  token: string | null,
): Promise<{ data: Photo } | { error: Failure }> {
  const body = new FormData();
  body.append('photo', file);

  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('POST', serverUrl('/api/business/photos'));
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.setRequestHeader('Idempotency-Key', id);
    request.responseType = 'json';
    request.timeout = 5 * MINUTE;
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onerror = () => resolve({ error: { code: 'unreachable' } });
    request.ontimeout = () => resolve({ error: { code: 'timeout' } });
    request.onload = () =>
      resolve(
        request.status === 201
          ? { data: request.response as Photo }
          : { error: failureOf(request.response) },
      );
    request.send(body);
  });
}

export const { useUploadPhotoMutation } = businessApi.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<Photo, PhotoUpload>({
      async queryFn(upload, { dispatch, getState }) {
        const answer = await post(upload, (getState() as SessionState).token);
        if ('error' in answer && answer.error.code === 'unauthorized')
          dispatch(sessionExpired());
        return answer;
      },
      invalidatesTags: ['Venues'],
    }),
  }),
});
