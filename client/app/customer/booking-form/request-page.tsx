import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  type FamilyMember,
  LIMITS,
  type Service,
  type Venue,
} from '@venue-booking/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { FormFailure, FormTextField } from '@/components/form-fields';
import { Stack } from '@/components/layout';
import { LeaveGuard } from '@/components/leave-guard';
import { Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useUser } from '@/hooks/use-session';
import { useUpdateMeMutation } from '@/services/api/accounts';
import { useDeclineProposalMutation } from '@/services/api/bookings';
import { failureOf } from '@/services/api/failure';
import { tapFeedback } from '@/services/device/haptics';
import type { Screens } from '@/services/navigation';
import { hideToast, showToast } from '@/services/toast';

import type { Prefill } from './prefill';
import {
  requestForm,
  type RequestInput,
  type RequestValues,
} from './request-form';
import { RequestHead } from './request-head';
import { RequestsInTheWay } from './requests-in-the-way';
import { ChoiceLine, Summary } from './summary';
import { TimeSection } from './time-section';
import { useScrollTo } from './use-scroll-to';
import { useSendRequest } from './use-send-request';
import { useTimeChoice } from './use-time-choice';

interface RequestPageProps {
  venue: Venue;
  service: Service;
  family: FamilyMember[];
  prefill: Prefill;
}

export function RequestPage({
  venue,
  service,
  family,
  prefill,
}: RequestPageProps): ReactElement {
  const { t, failure: explain } = useLanguage();
  const navigation = useNavigation<NativeStackNavigationProp<Screens>>();
  const { scrollRef, contentRef, timesRef, scrollTo } = useScrollTo();

  const hasName = Boolean(useUser()?.displayName);
  const [asksName] = useState(!hasName);
  const form = useSchemaForm<RequestInput, RequestValues>(requestForm, {
    ...prefill.values,
    displayName: asksName ? '' : null,
  });
  const { control, failure, formState } = form;
  const wroteNote = useWatch({
    control,
    compute: ({ note }) =>
      Boolean(note?.trim()) && note !== prefill.values.note,
  });

  const ids = { venueId: venue.id, serviceId: service.id };
  const [updateMe] = useUpdateMeMutation();
  const [declineOffer] = useDeclineProposalMutation();
  const { send, sent, inFlight } = useSendRequest();
  const time = useTimeChoice(ids, venue.timeZone, prefill.opening, inFlight);

  const handleSend = form.submit(async ({ displayName, ...details }) => {
    const { start } = time;
    // An earlier "slot taken" must not hang over this try's outcome.
    hideToast();
    if (start === undefined) return scrollTo({ part: 'times' });
    if (displayName !== null) await updateMe({ displayName }).unwrap();

    const { error } = await send({
      ...ids,
      ...details,
      start: new Date(start).toISOString(),
    });
    if (!error) return;
    tapFeedback('error');
    const refusal = failureOf(error);
    if (refusal.code !== 'slot_taken' && refusal.code !== 'not_a_slot')
      throw refusal;
    showToast('error', explain(refusal));
    time.markRefused(start);
    scrollTo({ part: 'times' });
  });

  const sentId = sent?.id;
  const { replacesOffer } = prefill;
  useEffect(() => {
    if (!sentId) return;
    tapFeedback('success');
    navigation.popTo('Customer', {
      screen: 'Bookings',
      params: { sent: sentId },
    });
  }, [sentId, navigation]);

  useEffect(() => {
    if (sentId && replacesOffer) void declineOffer(replacesOffer);
  }, [sentId, replacesOffer, declineOffer]);

  const overLimit = failure?.bookingIds && failure;
  const personError = formState.errors.familyMemberId;
  useEffect(() => {
    if (overLimit || personError) scrollTo({ part: 'top' });
  }, [overLimit, personError, scrollTo]);

  const choice = { venue, service, start: time.start };
  return (
    <Screen
      title={t('bookingForm.title')}
      scrollRef={scrollRef}
      footer={
        <>
          {!overLimit && <FormFailure failure={failure} />}
          <ChoiceLine {...choice} />
          <Button
            label={t('bookingForm.send')}
            busy={formState.isSubmitting || Boolean(sent)}
            needsConnection
            onPress={handleSend}
          />
        </>
      }
    >
      <Stack ref={contentRef} gap="xl">
        {overLimit && <RequestsInTheWay refusal={overLimit} />}
        <RequestHead
          venue={venue}
          service={service}
          family={family}
          control={control}
          asksName={asksName}
          answersOffer={Boolean(replacesOffer)}
        />
        <View ref={timesRef} collapsable={false}>
          <TimeSection time={time} missing={formState.isSubmitted} />
        </View>
        <FormTextField
          control={control}
          name="note"
          label={t('common.optional', { label: t('bookingForm.note') })}
          multiline
          characterLimit={LIMITS.note}
        />
        <Summary {...choice} control={control} family={family} />
      </Stack>
      <LeaveGuard unsent={wroteNote && !sent} />
    </Screen>
  );
}
