import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { useShowToast } from '../../../../components/Toast';
import { useServices } from '../../../../services/ServicesContext';
import { createStyles, radii, sizes, spacing, useTheme } from '../../../../theme';
import { createRegion } from '../../../../utils/geo';

const MAP_RADIUS_KM = 0.5;
const STEP_METERS = 20;
const DIRECTIONS = [
  { name: 'west', icon: 'arrow-left', latSign: 0, lngSign: -1 },
  { name: 'north', icon: 'arrow-up', latSign: 1, lngSign: 0 },
  { name: 'south', icon: 'arrow-down', latSign: -1, lngSign: 0 },
  { name: 'east', icon: 'arrow-right', latSign: 0, lngSign: 1 },
];

/** A map whose `pin` moves by dragging, by a tap, by arrow buttons or to the device's position. */
export function PinMap({ pin, onChange }) {
  const { t } = useTranslation('ownerVenues');
  const styles = useStyles();
  const { isDark } = useTheme();
  const { MapView, location } = useServices();
  const showToast = useShowToast();
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => createRegion(pin, MAP_RADIUS_KM));
  const visibleRegionRef = useRef(initialRegion);
  const [isLocating, setIsLocating] = useState(false);

  function stepPin({ name, latSign, lngSign }) {
    const { latDelta, lngDelta } = createRegion(pin, STEP_METERS / 1000 / 2);
    const movedPin = { lat: pin.lat + latSign * latDelta, lng: pin.lng + lngSign * lngDelta };
    onChange(movedPin);
    mapRef.current.animateToRegion({ ...visibleRegionRef.current, ...movedPin });
    AccessibilityInfo.announceForAccessibility(
      t('pin.moved', { meters: STEP_METERS, direction: t(`pin.directions.${name}`) }),
    );
  }

  async function moveToDevicePosition() {
    setIsLocating(true);
    try {
      await location.requestPermission();
      const position = await location.getPosition();
      onChange(position);
      mapRef.current?.animateToRegion(createRegion(position, MAP_RADIUS_KM));
    } catch {
      showToast({ icon: 'crosshairs-off', message: t('pin.positionUnavailable') });
    }
    setIsLocating(false);
  }

  const marker = {
    id: 'pin',
    coordinates: pin,
    contentKey: 'pin',
    accessibilityLabel: t('pin.marker'),
    onDragEnd: onChange,
    content: (
      <View style={styles.marker}>
        <Icon name="stadium-outline" color="onAccent" />
      </View>
    ),
  };

  return (
    <>
      <Card isFlush style={styles.fill}>
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          markers={[marker]}
          isDark={isDark}
          onPress={onChange}
          onRegionChange={region => (visibleRegionRef.current = region)}
          style={styles.fill}
        />
      </Card>
      <View style={styles.controls}>
        {DIRECTIONS.map(direction => (
          <IconButton
            key={direction.name}
            icon={direction.icon}
            label={t('pin.move', { direction: t(`pin.directions.${direction.name}`) })}
            onPress={() => stepPin(direction)}
          />
        ))}
        <Button
          isCompact
          variant="secondary"
          icon="crosshairs-gps"
          label={t('pin.usePosition')}
          isBusy={isLocating}
          onPress={moveToDevicePosition}
          style={styles.positionButton}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  positionButton: { flexGrow: 1 },
}));
