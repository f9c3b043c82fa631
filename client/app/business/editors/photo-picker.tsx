import { isolate, LIMITS } from '@venue-booking/core';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { Failure } from '@/services/api/failure';
import type { ChosenPhoto } from '@/services/store/draft-photos';
import { colors, radius, space } from '@/theme';

import { useWords } from '../use-words';
import {
  checkPhoto,
  PHOTO_MEGABYTES,
  PHOTO_TYPES,
  usePhotoCause,
} from './photo-check';

interface PhotoPickerProps {
  /** How many photos the venue has or is getting. */
  count: number;
  onChoose(photo: ChosenPhoto): unknown;
}

/** Takes files that are chosen or dropped, and says what is wrong with each that it refuses. */
export function PhotoPicker({
  count,
  onChoose,
}: PhotoPickerProps): ReactElement {
  const w = useWords();
  const causeOf = usePhotoCause();
  const input = useRef<HTMLInputElement>(null);
  const [checking, setChecking] = useState(false);
  const [refused, setRefused] = useState<[string, Failure][]>([]);

  async function handleFiles(files: File[]): Promise<void> {
    if (checking) return;
    setChecking(true);
    const refusals: typeof refused = [];
    let room = LIMITS.photos - count;
    for (const file of files) {
      const failure: Failure | null =
        room > 0 ? await checkPhoto(file) : { code: 'limit_reached' };
      if (failure) refusals.push([file.name, failure]);
      else {
        room--;
        await onChoose({
          id: `${Date.now()}-${LIMITS.photos - 1 - room}`,
          file,
        });
      }
    }
    setRefused(refusals);
    setChecking(false);
  }

  return (
    <>
      <div
        onDragOver={(event) => event.preventDefault()}
        onDrop={(event) => {
          event.preventDefault();
          void handleFiles([...event.dataTransfer.files]);
        }}
      >
        <input
          ref={input}
          hidden
          multiple
          type="file"
          accept={PHOTO_TYPES.join()}
          onChange={({ target }) => {
            void handleFiles([...(target.files ?? [])]);
            // Lets the same file be chosen again.
            target.value = '';
          }}
        />
        <Stack align="center" style={styles.zone}>
          <Button
            variant="tinted"
            icon="image"
            label={w('photos.add')}
            busy={checking}
            onPress={() => input.current?.click()}
          />
          <Text variant="caption" align="center">
            {w('photos.rules', {
              megabytes: PHOTO_MEGABYTES,
              most: LIMITS.photos,
            })}
          </Text>
        </Stack>
      </div>
      {refused.map(([name, failure], index) => (
        <Notice
          key={index}
          tone="danger"
          message={w('photos.refused', {
            name: isolate(name),
            cause: causeOf(failure),
          })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  zone: {
    padding: space.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.default,
  },
});
