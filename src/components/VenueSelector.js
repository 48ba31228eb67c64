import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useSelectedVenue } from '../hooks/useSelectedVenue';
import { setSelectedVenueId } from '../state/ownerSlice';
import { sizes, spacing } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { OptionRow } from './OptionCard';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * The name of the owner's selected venue, in the text style `variant`. With several venues it is a
 * button that switches between them.
 */
export function VenueSelector({ variant = 'headline', style }) {
  const { t } = useTranslation('ownerSchedule');
  const dispatch = useDispatch();
  const { venues, venue } = useSelectedVenue();
  const [isOpen, setIsOpen] = useState(false);

  function selectVenue(venueId) {
    dispatch(setSelectedVenueId(venueId));
    setIsOpen(false);
  }

  if (!venue) {
    return null;
  }
  if (venues.length === 1) {
    return (
      <Text variant={variant} numberOfLines={1} style={style}>
        {venue.name}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('venueSelector.label', { name: venue.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}
      >
        <Text variant={variant} numberOfLines={1} style={styles.name}>
          {venue.name}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('venueSelector.title')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('venueSelector.title')} style={styles.options}>
            {venues.map(({ id, name, address, city }) => (
              <OptionRow
                key={id}
                icon="stadium-outline"
                title={name}
                subtitle={`${address} · ${city}`}
                isSelected={id === venue.id}
                onPress={() => selectVenue(id)}
              />
            ))}
          </View>
          <Button
            variant="secondary"
            label={t('common:actions.close')}
            onPress={() => setIsOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  options: { gap: spacing.sm },
});
