import { Card } from '../../../../components/Card';
import { Divider } from '../../../../components/Divider';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { createStyles, radii } from '../../../../theme';

/** A card whose summary row shows or hides `children`. The other props go to that `ListRow`. */
export function ExpandableCard({ isExpanded, isInvalid, onToggle, children, ...rowProps }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, isExpanded && styles.expanded, isInvalid && styles.invalid]}>
      <ListRow
        aria-expanded={isExpanded}
        onPress={onToggle}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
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
