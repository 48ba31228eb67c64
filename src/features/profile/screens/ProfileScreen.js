import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { LanguageRow } from '../components/LanguageRow';
import { NotificationsRow } from '../components/NotificationsRow';
import { OwnerCard } from '../components/OwnerCard';
import { ProfileSummary } from '../components/ProfileSummary';
import { SignOutRow } from '../components/SignOutRow';
import { ThemeSelector } from '../components/ThemeSelector';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <ProfileSummary />
      <OwnerCard />
      <ThemeSelector />
      <ListGroup>
        <NotificationsRow />
        <LanguageRow />
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="lifebuoy"
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
