import { useNavigation } from '@react-navigation/native';
import { type Booking, LIMITS } from '@venue-booking/core';
import { newReview } from '@venue-booking/core/schemas';
import { type ReactElement, useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Field } from '@/components/field';
import { FormFailure, FormTextField } from '@/components/form-fields';
import { Row } from '@/components/layout';
import { LeaveGuard } from '@/components/leave-guard';
import { QueryFallback } from '@/components/query-fallback';
import { Screen } from '@/components/screen';
import { Star } from '@/components/stars';
import { Touchable } from '@/components/touchable';
import { useBooking } from '@/hooks/use-booking';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWriteReviewMutation } from '@/services/api/bookings';
import { tapFeedback } from '@/services/device/haptics';
import type { ScreenProps } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { space } from '@/theme';

import { ServiceHeading } from './bookings/service-heading';

export function WriteReviewScreen({
  route,
}: ScreenProps<'Review'>): ReactElement {
  const { t } = useLanguage();
  const { booking, query } = useBooking(route.params.bookingId);
  if (booking?.status === 'completed' && !booking.reviewed)
    return <ReviewForm key={booking.id} booking={booking} />;

  return (
    <Screen title={t('review.title')}>
      {booking ? (
        <EmptyState
          icon="star"
          title={t(booking.reviewed ? 'review.done' : 'review.notYet')}
        />
      ) : (
        <QueryFallback query={query} heights={[68, 76, 128]} />
      )}
    </Screen>
  );
}

function ReviewForm({ booking }: { booking: Booking }): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const [writeReview, { isSuccess }] = useWriteReviewMutation();
  const form = useSchemaForm(newReview, { bookingId: booking.id, text: '' });
  const { control } = form;
  const stars = useController({ control, name: 'stars' });
  const text = useWatch({ control, name: 'text' });

  const handleSend = form.submit(async (review) => {
    await writeReview(review).unwrap();
    tapFeedback('success');
    showToast('success', t('review.thanks'));
  });

  // After the render that lifts the guard on leaving.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={t('review.title')}
      footer={
        <>
          <FormFailure failure={form.failure} />
          <Button
            label={t('review.send')}
            busy={form.formState.isSubmitting}
            needsConnection
            onPress={handleSend}
          />
        </>
      }
    >
      <ServiceHeading venue={booking.venue} service={booking.service} />
      <Field
        label={t('review.question')}
        error={stars.fieldState.error && t('review.starsNeeded')}
      >
        <Row role="radiogroup" aria-label={t('review.question')} gap="xs">
          {[1, 2, 3, 4, 5].map((count) => (
            <Touchable
              key={count}
              role="radio"
              aria-label={t('review.stars', { count })}
              aria-checked={count === stars.field.value}
              style={styles.star}
              onPress={() => stars.field.onChange(count)}
            >
              <Star size={40} filled={count <= Number(stars.field.value)} />
            </Touchable>
          ))}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="text"
        label={t('common.optional', { label: t('review.text') })}
        hint={t('review.textHint')}
        multiline
        numberOfLines={6}
        characterLimit={LIMITS.review}
      />
      <LeaveGuard unsent={Boolean(text?.trim()) && !isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  star: { padding: space.xs },
});
