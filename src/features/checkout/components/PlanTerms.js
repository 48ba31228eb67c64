import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { PlanGameList } from '../../../components/PlanGameList';

/** How a plan renews with the chosen `method`, how it is cancelled, and the dates that are bought. */
export function PlanTerms({ quote, method }) {
  const { t } = useTranslation('plans');
  return (
    <>
      <RenewalTerms method={method} />
      <PlanGameList title={t('games.firstCycle')} hint={t('terms.dates')} games={quote.games} />
    </>
  );
}

/** States how renewals are paid without a card. `CheckoutFooter` has the terms of a card. */
export function RenewalTerms({ method }) {
  const { t } = useTranslation('plans');
  return method !== 'card' && <Notice tone="plan" icon="repeat" message={t('terms.reminder')} />;
}
