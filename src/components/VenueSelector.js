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
 * The name of the owner's selected venue, as a `Text` with `textProps`. With several venues it is a
 * button that switches between them.
 */
export function VenueSelector(textProps) {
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
  const nameText = (
    <Text
      variant="bodyStrong"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={styles.name}
      {...textProps}
    >
      {venue.name}
    </Text>
  );
  if (venues.length === 1) {
    return nameText;
  }
  return (
    <>
      <Touchable
        aria-label={t('venueSelector.label', { name: venue.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {nameText}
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
  name: { flexShrink: 1, minWidth: 0 },
  options: { gap: spacing.sm },
});
