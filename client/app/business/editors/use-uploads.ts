import { useRef, useState } from 'react';

import { type Failure, failureOf } from '@/services/api/failure';
import { useUploadPhotoMutation } from '@/services/api/photo-upload';
import type { ChosenPhoto } from '@/services/store/draft-photos';

interface Upload extends ChosenPhoto {
  /** From 0 to 1. */
  progress: number;
  failure?: Failure;
}

export interface Uploads {
  /** Those still on their way, and those that failed. */
  list: Upload[];
  send(photo: ChosenPhoto): void;
  drop(id: string): void;
}

/** Sends photos one at a time, so that they keep their order. */
export function useUploads(onSent?: (id: string) => unknown): Uploads {
  const [uploadPhoto] = useUploadPhotoMutation();
  const [list, setList] = useState<Upload[]>([]);
  const last = useRef<Promise<unknown>>(Promise.resolve());

  function drop(id: string): void {
    setList((uploads) => uploads.filter((upload) => upload.id !== id));
  }

  function send({ id, file }: ChosenPhoto): void {
    const update = (change: Partial<Upload>): void =>
      setList((uploads) =>
        uploads.map((upload) =>
          upload.id === id ? { ...upload, ...change } : upload,
        ),
      );

    drop(id);
    setList((uploads) => [...uploads, { id, file, progress: 0 }]);
    last.current = last.current.then(async () => {
      const onProgress = (progress: number): void => update({ progress });
      const { error } = await uploadPhoto({ id, file, onProgress });
      if (error) return update({ failure: failureOf(error) });
      drop(id);
      onSent?.(id);
    });
  }

  return { list, send, drop };
}
