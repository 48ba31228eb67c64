import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useLazyFindBookingByCodeQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { FormTextField } from '../../../../components/TextField';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useIsOffline } from '../../../../hooks/useIsOffline';

const CODE_LENGTH = 6;

const codeSchema = object({
  code: string()
    .transform(code => code.replace(/[^a-z\d]/gi, ''))
    .length(CODE_LENGTH, 'ownerSchedule:search.invalidCode'),
});

/** Finds a booking of the venue in the route parameter `venueId` by its code. */
export function BookingSearchScreen({ navigation, route }) {
  const { t } = useTranslation('ownerSchedule');
  const isOffline = useIsOffline();
  const [findBookingByCode] = useLazyFindBookingByCodeQuery();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    sendRequest: ({ code }) => findBookingByCode({ id: route.params.venueId, code }),
    onSuccess: booking => navigation.replace('OwnerBookingDetail', { bookingId: booking.id }),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('search.title')} />}
      footer={
        <Button
          icon="magnify"
          label={t('search.submit')}
          isBusy={isSubmitting}
          isDisabled={isOffline}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('booking.code')}
        hint={t('search.hint')}
        icon="ticket-confirmation-outline"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={submit}
      />
      {requestError?.code === 'not_found' ? (
        <Notice isAlert tone="warning" icon="magnify-close" message={t('search.notFound')} />
      ) : (
        <ErrorNotice error={requestError} />
      )}
    </Screen>
  );
}
