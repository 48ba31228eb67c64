import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { OwnerCard } from '../components/OwnerCard';
import { ProfileSummary } from '../components/ProfileSummary';
import { SignOutRow } from '../components/SignOutRow';
import { ThemeSelector } from '../components/ThemeSelector';

export function ProfileScreen() {
  const { t } = useTranslation('profile');

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <ProfileSummary />
      <OwnerCard />
      <ThemeSelector />
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
