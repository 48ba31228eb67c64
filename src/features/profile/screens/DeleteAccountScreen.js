import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useListCommitmentsQuery } from '../../../api';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { selectIsOwner } from '../../../state/ownerSlice';
import { spacing } from '../../../theme';
import { CommitmentList } from '../components/CommitmentList';
import { DeleteAccountButton } from '../components/DeleteAccountButton';
import { ExportCard } from '../components/ExportCard';
import { FactList } from '../components/FactList';

const PLAYER_FACT_ICONS = { erased: 'eraser', retained: 'archive-outline' };
const OWNER_FACT_ICONS = { ...PLAYER_FACT_ICONS, venues: 'stadium-outline' };

function Introduction({ textKey }) {
  const { t } = useTranslation('profile');
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="headline">
        {t(`deletion.${textKey}.title`)}
      </Text>
      <Text color="textMuted">{t(`deletion.${textKey}.message`)}</Text>
    </View>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const isOwner = useSelector(selectIsOwner);
  // Regaining focus refetches, because the user leaves this screen to end a commitment.
  const query = useListCommitmentsQuery(undefined, { skip: !useIsFocused() });

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} />}
      offlineMessage={t('deletion.offlineMessage')}
      footer={query.data?.totalCount === 0 && <DeleteAccountButton />}
    >
      <QueryView
        query={{ ...query, currentData: query.data }}
        skeleton={<CardSkeletons heights={[32, 44, 180, 150]} />}
      >
        {commitments =>
          commitments.totalCount > 0 ? (
            <>
              <Introduction textKey="refused" />
              <CommitmentList {...commitments} />
            </>
          ) : (
            <>
              <Introduction textKey="allowed" />
              <FactList
                keyPrefix="deletion.facts"
                icons={isOwner ? OWNER_FACT_ICONS : PLAYER_FACT_ICONS}
              />
              <ExportCard buttonVariant="secondary" />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
