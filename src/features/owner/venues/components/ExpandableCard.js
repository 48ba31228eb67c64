import { useWindowDimensions } from 'react-native';

import { Card } from '../../../../components/Card';
import { Divider } from '../../../../components/Divider';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { createStyles, radii } from '../../../../theme';

// In points divided by the font scale. Below it, a value beside the title would break words.
const SIDE_VALUE_MIN_SCREEN_WIDTH = 300;

/**
 * A card whose summary row shows or hides `children`. `value` is a text with `valueProps` at the
 * right of the title, or under it at large text sizes. The other props go to the `ListRow`.
 */
export function ExpandableCard({
  isExpanded,
  isInvalid,
  subtitle,
  value,
  valueProps,
  onToggle,
  children,
  ...rowProps
}) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < SIDE_VALUE_MIN_SCREEN_WIDTH;

  return (
    <Card style={[styles.card, isExpanded && styles.expanded, isInvalid && styles.invalid]}>
      <ListRow
        aria-expanded={isExpanded}
        subtitle={isStacked ? [subtitle, value].filter(Boolean).join('\n') : subtitle}
        onPress={onToggle}
        trailing={
          <>
            {!isStacked && (
              <Text align="right" {...valueProps}>
                {value}
              </Text>
            )}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
          </>
        }
        {...rowProps}
      />
      {isExpanded && (
        <>
          <Divider />
          {children}
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: 0, borderRadius: radii.button },
  expanded: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
