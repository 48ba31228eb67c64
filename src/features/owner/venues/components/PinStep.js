import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
import { extractStreet } from '../venueForm';
import { PinMap } from './PinMap';

// The step does not scroll, so larger text would leave no room for the map.
const MAX_FONT_SCALE = 1.4;

/** The map step of the venue editor. It says how precisely a newly chosen place was located. */
export function PinStep({ form, isNewPlace }) {
  const { t } = useTranslation('ownerVenues');
  const { field } = useController({ control: form.control, name: 'pin' });
  const { address, place } = form.getValues();
  const precisionKey = place.district ? 'pin.atDistrict' : 'pin.atCity';

  return (
    <View style={styles.step}>
      <View>
        <Text variant="subheading" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {extractStreet(address, place)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {isNewPlace && `${t(precisionKey, place)} `}
          {t('pin.instructions')}
        </Text>
      </View>
      <PinMap pin={field.value} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
