import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetEnrollmentQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { AddSessionToCalendarButton, EnrollmentCard } from '../../../components/EnrollmentCard';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { CardSkeletons } from '../../../components/Skeleton';
import { shadows } from '../../../theme';
import { ConfirmationBackdrop, ConfirmationHero } from '../components/ConfirmationHero';

/** Route parameter: `enrollmentId`, of a trial or a paid enrolment. */
export function EnrollmentConfirmedScreen({ navigation, route }) {
  const { t } = useTranslation('classes');
  const enrollmentQuery = useGetEnrollmentQuery({ id: route.params.enrollmentId });

  return (
    <Screen
      header={enrollmentQuery.currentData && <ConfirmationBackdrop />}
      footer={
        <Button
          label={t('confirmed.seeEnrollments')}
          onPress={() =>
            navigation.popTo('Home', { screen: 'Bookings', params: { segment: 'classes' } })
          }
        />
      }
    >
      <QueryView query={enrollmentQuery} skeleton={<CardSkeletons heights={[160, 280]} />}>
        {enrollment => (
          <>
            <ConfirmationHero
              title={t('confirmed.title')}
              message={t(`confirmed.${enrollment.kind}`)}
            >
              <EnrollmentCard enrollment={enrollment} style={styles.card} />
            </ConfirmationHero>
            <AddSessionToCalendarButton enrollment={enrollment} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.raised },
});
