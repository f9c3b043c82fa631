import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useVenueLink } from '@/hooks/use-venue-link';
import { showToast } from '@/services/toast';

import { useWords } from '../use-words';

export function VenueLink({ venueId }: { venueId: string }): ReactElement {
  const w = useWords();
  const link = useVenueLink(venueId);

  async function handleCopy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(link);
      showToast('success', w('link.copied'));
    } catch {
      // A browser withholds its clipboard from a page served over plain HTTP.
      showToast('info', w('link.copyByHand'));
    }
  }

  return (
    <Card variant="grey">
      <Row wrap gap="md">
        <Text selectable userText verbatim style={styles.link}>
          {link}
        </Text>
        <Button
          size="small"
          variant="outline"
          icon="copy"
          label={w('link.copy')}
          onPress={handleCopy}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, flexBasis: 280, minWidth: 0 },
});
