import { isolate } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { colors, radius, space, tones } from '@/theme';

import { useWords } from '../use-words';
import { usePhotoCause } from './photo-check';
import type { Uploads } from './use-uploads';

function Progress({
  label,
  share,
}: {
  label: string;
  share: number;
}): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <Stack gap="xs">
      <Text>{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

export function UploadList({ uploads }: { uploads: Uploads }): ReactElement[] {
  const { t } = useLanguage();
  const w = useWords();
  const causeOf = usePhotoCause();

  return uploads.list.map(({ id, file, progress, failure }) => {
    const name = isolate(file.name);
    if (!failure)
      return (
        <Progress
          key={id}
          label={w('photos.uploading', { name })}
          share={progress}
        />
      );
    return (
      <Notice
        key={id}
        tone="danger"
        message={w('photos.refused', { name, cause: causeOf(failure) })}
      >
        <Row wrap>
          {failure.code !== 'invalid_input' && (
            <Button
              size="small"
              variant="outline"
              label={t('common.retry')}
              needsConnection
              onPress={() => uploads.send({ id, file })}
            />
          )}
          <Button
            size="small"
            variant="outline"
            label={w('remove')}
            aria-label={w('removeNamed', { name })}
            onPress={() => uploads.drop(id)}
          />
        </Row>
      </Notice>
    );
  });
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.border,
  },
  bar: { height: '100%', backgroundColor: tones.green.color },
});
