import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';

export function Shortcuts({ venueId }) {
  const { t } = useTranslation('ownerDashboard');
  const navigation = useNavigation();
  const shortcuts = [
    {
      name: 'transactions',
      icon: 'receipt-text-outline',
      route: ['OwnerTransactions', { venueId }],
    },
    { name: 'classes', icon: 'whistle-outline', route: ['OwnerClasses', { venueId }] },
    { name: 'venues', icon: 'stadium-outline', route: ['OwnerVenues'] },
    { name: 'payouts', icon: 'bank-outline', route: ['Payouts'] },
  ];
  return (
    <ChipRow isInsideGutter label={t('shortcuts.label')}>
      {shortcuts.map(({ name, icon, route }) => (
        <Chip
          key={name}
          role="button"
          icon={icon}
          label={t(`shortcuts.${name}`)}
          onPress={() => navigation.navigate(...route)}
        />
      ))}
    </ChipRow>
  );
}
