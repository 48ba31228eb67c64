import { useTranslation } from 'react-i18next';

import { useLiveVenue } from '../../../api/live';
import { CancellationNotice } from '../../../components/CancellationNotice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { VenueSummaryCard } from '../../../components/VenueSummaryCard';
import { CheckoutFooter } from '../components/CheckoutFooter';
import { HoldLimitSheet } from '../components/HoldLimitSheet';
import { MethodPicker } from '../components/MethodPicker';
import { PayModePicker } from '../components/PayModePicker';
import { SlotTakenSheet } from '../components/SlotTakenSheet';
import { useCreatePurchase } from '../hooks/useCreatePurchase';
import { usePaymentChoice } from '../hooks/usePaymentChoice';
import { getPurchaseFlow } from '../purchases';

const HOLD_LIMIT_ERROR_CODES = ['hold_limit_reached', 'too_many_unpaid_holds'];

/**
 * Route parameters: `purchaseKind`, `expectedTotalCents` (the total on the previous screen) and
 * those of the kind's `PurchaseFlow`.
 */
export function CheckoutScreen({ navigation, route }) {
  const { purchaseKind, expectedTotalCents } = route.params;
  const { t } = useTranslation('checkout');
  const flow = getPurchaseFlow(purchaseKind);
  const quoteQuery = flow.useQuoteQuery(route.params);
  const quote = quoteQuery.currentData;
  const [choice, updateChoice] = usePaymentChoice(quote);
  const { createPurchase, isBusy, error, clearError } = useCreatePurchase(flow);
  const isSlotTaken = error?.code === 'slot_taken';
  const isHoldLimitReached = HOLD_LIMIT_ERROR_CODES.includes(error?.code);

  async function handlePay() {
    const record = await createPurchase(quote, choice);
    // A player who left during the request finds the hold among the pending payments.
    if (record && navigation.isFocused()) {
      navigation.navigate('Payment', { purchaseKind, purchaseId: record.id });
    }
  }

  function selectAlternative({ courtId, start, end, totalCents }) {
    clearError();
    navigation.setParams({ courtId, start, end, expectedTotalCents: totalCents });
  }

  function returnToSelection() {
    const { name, params } = flow.getSelectionRoute(quote);
    clearError();
    navigation.popTo(name, params);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('checkout.title')} />}
      offlineMessage={t('checkout.offline')}
      footer={
        quote && (
          <CheckoutFooter
            choice={choice}
            savesCard={flow.savesCard}
            priceBreakdown={flow.formatPriceBreakdown(quote)}
            totalCents={quote.totalCents}
            expectedTotalCents={expectedTotalCents}
            error={isSlotTaken || isHoldLimitReached ? undefined : error}
            isBusy={isBusy}
            onPay={handlePay}
          />
        )
      }
    >
      <QueryView query={quoteQuery} skeleton={<CardSkeletons heights={[90, 120, 62, 62, 56]} />}>
        {() => (
          <>
            <VenueSubscription venueId={quote.venue.id} />
            <VenueSummaryCard {...flow.getSummary(quote)} />
            <PayModePicker
              options={quote.paymentOptions}
              choice={choice}
              isDisabled={isBusy}
              onChange={updateChoice}
            />
            <MethodPicker choice={choice} isDisabled={isBusy} onChange={updateChoice} />
            {flow.Terms ? (
              <flow.Terms quote={quote} method={choice.method} />
            ) : (
              <CancellationNotice
                deadline={quote.freeCancellationUntil}
                timeZone={quote.venue.timeZone}
              />
            )}
            {isSlotTaken && (
              <SlotTakenSheet
                alternatives={error.alternatives}
                takenDate={error.date}
                requestedStart={quote.start}
                onSelect={selectAlternative}
                onSeeAll={returnToSelection}
                onClose={clearError}
              />
            )}
            {isHoldLimitReached && <HoldLimitSheet error={error} onClose={clearError} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Keeps the quote current. It is a component because the venue is unknown until the quote loads. */
function VenueSubscription({ venueId }) {
  useLiveVenue(venueId);
  return null;
}
