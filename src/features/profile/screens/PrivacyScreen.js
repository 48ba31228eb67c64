import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ExportCard } from '../components/ExportCard';
import { FactList } from '../components/FactList';

const FACT_ICONS = {
  cpf: 'card-account-details-outline',
  location: 'map-marker-outline',
  card: 'credit-card-outline',
};

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('profile');

  return (
    <Screen
      header={<ScreenHeader title={t('privacy.title')} />}
      offlineMessage={t('export.offlineMessage')}
    >
      <ExportCard />
      <FactList keyPrefix="privacy.facts" icons={FACT_ICONS} />
      <ListGroup>
        <ListRow
          icon="shield-lock-outline"
          title={t('legal:privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon="file-document-outline"
          title={t('legal:terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
      </ListGroup>
    </Screen>
  );
}
