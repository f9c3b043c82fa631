import { useNavigation } from '@react-navigation/native';
import type { Booking, IsoInstant } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { DualDate } from '@/components/dual-date';
import { FormFailure } from '@/components/form-fields';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import {
  useAcceptProposalMutation,
  useDeclineProposalMutation,
} from '@/services/api/bookings';
import {
  type Failure,
  failureOf,
  isInconclusive,
} from '@/services/api/failure';
import { textLength } from '@/services/device/fonts';
import { tapFeedback } from '@/services/device/haptics';
import { showToast } from '@/services/toast';
import { radius, space, type Tone, tones } from '@/theme';

interface ProposalProps {
  booking: Booking;
  offered: IsoInstant;
}

/** These are said beside the offer, so that they go if it changes or turns out to be accepted. */
const isSaidInPlace = (failure: Failure): boolean =>
  failure.code === 'slot_taken' || isInconclusive(failure);

/** The asked and the offered time side by side, and the customer's three answers. */
export function Proposal({ booking, offered }: ProposalProps): ReactElement {
  const { t, dates } = useLanguage();
  const navigation = useNavigation();
  const toastFailure = useFailureToast();
  const [accept, acceptance] = useAcceptProposalMutation();
  const [decline] = useDeclineProposalMutation();
  const [declining, setDeclining] = useState(false);
  const failure =
    acceptance.error && acceptance.originalArgs?.proposedStart === offered
      ? failureOf(acceptance.error)
      : null;
  const taken = failure?.code === 'slot_taken';
  const { id, venueId, serviceId } = booking;
  const { timeZone } = booking.venue;

  async function handleAccept(): Promise<void> {
    const { error } = await accept({ id, proposedStart: offered });
    tapFeedback(error ? 'error' : 'success');
    if (!error) {
      showToast('success', t('booking.event.accept_proposal'), {
        detail: dates.moment(offered, timeZone),
        onPress: () => navigation.navigate('Ticket', { bookingId: id }),
      });
    } else if (!isSaidInPlace(failureOf(error))) toastFailure(error);
  }

  return (
    <Stack>
      <Row wrap align="stretch">
        <TimePanel
          label={t('booking.asked')}
          tone="neutral"
          at={booking.start}
          timeZone={timeZone}
        />
        <TimePanel
          label={t('booking.offered')}
          tone="indigo"
          at={offered}
          timeZone={timeZone}
        />
      </Row>
      <Stack gap="sm">
        {failure && isInconclusive(failure) && (
          <FormFailure failure={failure} />
        )}
        {taken ? (
          <Notice tone="danger" message={t('booking.offerTaken')} />
        ) : (
          <Button
            icon="check"
            label={t('booking.acceptOffer')}
            busy={acceptance.isLoading}
            needsConnection
            onPress={() => void handleAccept()}
          />
        )}
        <Row wrap>
          <Button
            grow
            size="small"
            variant={taken ? 'primary' : 'outline'}
            label={t('booking.pickAnother')}
            onPress={() =>
              navigation.navigate('BookingForm', {
                venueId,
                serviceId,
                repeat: id,
              })
            }
          />
          <Button
            grow
            size="small"
            variant="outline"
            label={t('booking.declineOffer')}
            needsConnection
            onPress={() => setDeclining(true)}
          />
        </Row>
      </Stack>
      {declining && (
        <ConfirmDialog
          title={t('booking.declineTitle')}
          message={t('booking.declineMessage')}
          confirmLabel={t('booking.declineOffer')}
          keepLabel={t('booking.keepOffer')}
          write={() => decline(id).unwrap()}
          onClose={() => setDeclining(false)}
        />
      )}
    </Stack>
  );
}

function TimePanel({
  label,
  tone,
  ...moment
}: {
  label: string;
  tone: Tone;
  at: IsoInstant;
  timeZone: string;
}): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <View
      role="group"
      aria-label={label}
      style={[
        styles.panel,
        { backgroundColor: tint, flexBasis: textLength(112) },
      ]}
    >
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
      <DualDate brief variant="stacked" color={color} {...moment} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.md,
    borderRadius: radius.default,
  },
});
