import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

/** The title of a sign-in step, with `children` as its explanation. */
export function StepHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
