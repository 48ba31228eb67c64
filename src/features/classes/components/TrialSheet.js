import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateTrialMutation } from '../../../api';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { OptionRow } from '../../../components/OptionCard';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { spacing } from '../../../theme';
import { formatDateAndTimeRange } from '../../../utils/datetime';

/** Books the free trial on one of the class's next dates. */
export function TrialSheet({ detail: { classGroup, nextSessions }, onClose }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [createTrial, { isLoading, error }] = useCreateTrialMutation();
  const [selectedDate, setSelectedDate] = useState(nextSessions[0].date);

  async function bookTrial() {
    const { data: trial } = await createTrial({
      id: classGroup.id,
      trialInput: { date: selectedDate },
    });
    if (trial) {
      onClose();
      navigation.navigate('EnrollmentConfirmed', { enrollmentId: trial.id });
    }
  }

  return (
    <ConfirmSheet
      title={t('trial.title')}
      message={t('trial.message')}
      confirmLabel={t('trial.confirm')}
      confirmVariant="primary"
      cancelLabel={t('common:actions.close')}
      isBusy={isLoading}
      isDisabled={isOffline}
      error={error}
      onConfirm={bookTrial}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('enrollment.date')} style={styles.dates}>
        {nextSessions.map(({ date, start, end }) => (
          <OptionRow
            key={date}
            title={formatDateAndTimeRange(start, end)}
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  dates: { gap: spacing.sm },
});
