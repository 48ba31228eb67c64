import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { CardSkeletons } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useShowToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, radii, spacing } from '../../../theme';
import { useBookingQuery } from '../bookingsApi';
import { AmountSummary } from '../components/AmountSummary';
import { PlayerCountStepper } from '../components/PlayerCountStepper';
import { calculateShareCents, formatInvitation, getDefaultPlayerCount } from '../invitation';

/** Route parameter: `bookingId`. */
export function InvitationScreen({ route }) {
  const { t } = useTranslation('bookings');
  const bookingQuery = useBookingQuery(route.params.bookingId);
  const header = <ScreenHeader title={t('actions.invite')} />;

  if (!bookingQuery.currentData) {
    return (
      <Screen header={header}>
        <QueryView query={bookingQuery} skeleton={<CardSkeletons heights={[110, 96, 200]} />} />
      </Screen>
    );
  }
  return <Invitation booking={bookingQuery.currentData} header={header} />;
}

function Invitation({ booking, header }) {
  const { t } = useTranslation('bookings');
  const styles = useStyles();
  const { share } = useServices();
  const showToast = useShowToast();
  const [playerCount, setPlayerCount] = useState(getDefaultPlayerCount(booking.court));
  const message = formatInvitation(booking, playerCount);

  function shareInvitation() {
    share
      .shareText(message)
      .catch(() =>
        showToast({ icon: 'alert-circle-outline', message: t('invitation.shareError') }),
      );
  }

  return (
    <Screen
      header={header}
      offlineMessage={t('common:offline.savedData')}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('invitation.share')}
          onPress={shareInvitation}
        />
      }
    >
      <Section title={t('invitation.playerCount')}>
        <PlayerCountStepper playerCount={playerCount} onChange={setPlayerCount} />
        <AmountSummary
          baseLabel={t('invitation.total')}
          baseCents={booking.totalCents}
          resultLabel={t('invitation.amountEach')}
          resultCents={calculateShareCents(booking.totalCents, playerCount)}
        />
      </Section>
      <Section title={t('invitation.preview')}>
        <View style={styles.message}>
          <Text>{message}</Text>
        </View>
      </Section>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  message: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accentSoft,
  },
}));
