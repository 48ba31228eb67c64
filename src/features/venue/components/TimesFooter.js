import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../../components/Notice';
import { PendingPaymentBanner } from '../../../components/PendingPaymentBanner';
import { SummaryBar } from '../../../components/SummaryBar';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { shadows } from '../../../theme';
import { formatDateAndTimeRange } from '../../../utils/datetime';
import { formatPrice } from '../../../utils/money';
import { getRange, sumPriceCents } from '../selection';
import { formatSelectionNotice } from '../selectionNotice';

const OwnHolds = memo(PendingPaymentBanner);

const SelectionSummary = memo(function SelectionSummaryView({
  courtId,
  start,
  end,
  totalCents,
  isStale,
}) {
  const { t } = useTranslation('venue');
  const navigation = useNavigation();
  const staleCaption = t(useIsOffline() ? 'stale.offlineSummary' : 'stale.errorSummary');

  function openCheckout() {
    navigation.navigate('Checkout', {
      purchaseKind: 'booking',
      courtId,
      start,
      end,
      expectedTotalCents: totalCents,
    });
  }

  return (
    <SummaryBar
      caption={isStale ? staleCaption : formatDateAndTimeRange(start, end)}
      value={formatPrice(totalCents)}
      actionLabel={t('common:actions.continue')}
      isDisabled={isStale}
      onAction={openCheckout}
    />
  );
});

/**
 * What floats over the grid: the player's holds, a notice about the selection and its summary.
 *
 * @param {{grid: import('../useSlotGrid').SlotGrid}} props
 */
export function TimesFooter({ grid: { court, selection, isStale } }) {
  // A notice is spoken when it mounts, which must not happen under Checkout.
  const isFocused = useIsFocused();
  const { selectedSlots, notice } = selection;
  return (
    <>
      <OwnHolds style={styles.floating} />
      {notice && isFocused && (
        <Notice
          isAlert
          tone="warning"
          icon="alert-circle-outline"
          message={formatSelectionNotice(selection)}
          style={styles.floating}
        />
      )}
      {selectedSlots.length > 0 && (
        <SelectionSummary
          courtId={court.id}
          {...getRange(selectedSlots)}
          totalCents={sumPriceCents(selectedSlots)}
          isStale={isStale}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: shadows.floating },
});
