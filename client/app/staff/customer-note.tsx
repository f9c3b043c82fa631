import type { ReactElement } from 'react';

import { IconRow } from '@/components/icon-row';
import { Text } from '@/components/text';
import { tones } from '@/theme';

export function CustomerNote({ note }: { note: string }): ReactElement {
  return (
    <IconRow icon="message-square" color={tones.warning.color}>
      <Text color={tones.warning.color} userText>
        {note}
      </Text>
    </IconRow>
  );
}
