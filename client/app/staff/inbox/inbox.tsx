import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { VenuePhoto } from '@/components/venue-photo';
import { useDesktop } from '@/hooks/use-desktop';
import { useLanguage } from '@/hooks/use-language';
import { chimeIsBlocked, playChime } from '@/services/device/chime';
import { sizes, tones } from '@/theme';

import { ScanButton } from '../scan-button';
import { useVenue } from '../use-venue';
import { RequestList } from './request-list';

export function InboxScreen(): ReactElement {
  const { t, locale } = useLanguage();
  const venue = useVenue();
  const desktop = useDesktop();

  return (
    <Screen
      wide
      grey
      title={t('staff.inbox.title')}
      actions={
        <>
          {desktop && <SoundButton />}
          <ScanButton />
        </>
      }
    >
      <Row gap="md">
        <VenuePhoto venue={venue} size={sizes.touchTarget} />
        <Text variant="cardTitle" color={tones.green.color} userText>
          {venue.name[locale]}
        </Text>
      </Row>
      {!venue.active && (
        <Notice icon="pause-circle" message={t('staff.inbox.hidden')} />
      )}
      <Stack gap="xl" style={desktop && styles.columns}>
        <View style={desktop && styles.column}>
          <RequestList status="pending" />
        </View>
        <View style={desktop && styles.column}>
          <RequestList status="proposed" optional={!desktop} />
        </View>
      </Stack>
    </Screen>
  );
}

/** Asks for the one click that a browser wants before it will chime. */
function SoundButton(): ReactElement | null {
  const { t } = useLanguage();
  const [pressed, setPressed] = useState(false);
  if (pressed || !chimeIsBlocked()) return null;

  function handlePress(): void {
    setPressed(true);
    playChime();
  }

  return (
    <Button
      size="small"
      variant="quiet"
      icon="volume-x"
      label={t('staff.inbox.turnOnSound')}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
