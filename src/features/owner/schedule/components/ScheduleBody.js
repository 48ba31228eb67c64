import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { useServerTime } from '../../../../hooks/useServerTime';
import { createStyles, radii, shadows, spacing } from '../../../../theme';
import { toVenueTime } from '../../../../utils/datetime';
import { ENTRY_ROUTES } from '../../entryRoutes';
import { getDisplayKind } from '../entryTexts';
import { buildColumns, listFreeSlots } from '../gridLayout';
import { EntrySheet } from './EntrySheet';
import { ScheduleGrid } from './ScheduleGrid';

const HOUR_MS = 3600000;

/** Returns the first free slot in view, or the next whole hour when there is none. */
function suggestRange(columns, nowMs, timeZone) {
  for (const column of columns) {
    const [slot] = listFreeSlots(column, nowMs);
    if (slot) {
      return { courtId: column.court.id, start: slot.start, end: slot.end };
    }
  }
  const startMs = Math.ceil(Math.max(nowMs, columns[0].midnightMs) / HOUR_MS) * HOUR_MS;
  return {
    courtId: columns[0].court.id,
    start: toVenueTime(startMs, timeZone),
    end: toVenueTime(startMs + HOUR_MS, timeZone),
  };
}

/** A loaded schedule: its grid, the button that adds an entry, and the sheet of an entry. */
export function ScheduleBody({ venue, schedule, isWeek, today }) {
  const { t } = useTranslation('ownerSchedule');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const nowMs = useServerTime();
  const [sheetProps, setSheetProps] = useState();
  const { id: venueId, timeZone } = venue;
  const columns = useMemo(() => buildColumns(schedule, timeZone), [schedule, timeZone]);

  const openForm = useCallback(
    range => navigation.navigate('ScheduleEntryForm', { venueId, ...range }),
    [navigation, venueId],
  );
  const openEntry = useCallback(
    (entry, court) => {
      const getRoute = ENTRY_ROUTES[getDisplayKind(entry)];
      if (getRoute) {
        navigation.navigate(...getRoute(entry.sourceId));
      } else {
        setSheetProps({ entry, court });
      }
    },
    [navigation],
  );

  return (
    <>
      <ScheduleGrid
        columns={columns}
        isWeek={isWeek}
        today={today}
        nowMs={nowMs}
        isEditable={!isOffline}
        onSelectRange={openForm}
        onOpenEntry={openEntry}
      />
      <Touchable
        aria-label={t('grid.add')}
        isDisabled={isOffline}
        onPress={() => openForm(suggestRange(columns, nowMs, timeZone))}
        style={[styles.addButton, isOffline && styles.disabledAddButton]}
      >
        <Icon name="plus" size={26} color={isOffline ? 'textMuted' : 'onAccent'} />
      </Touchable>
      {sheetProps && <EntrySheet {...sheetProps} onClose={() => setSheetProps(undefined)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  addButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
  disabledAddButton: { backgroundColor: colors.surfaceMuted },
}));
