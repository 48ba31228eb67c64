import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// Both locales show a 24-hour clock and the day before the month, as the rest of the app does.
const IOS_LOCALES = { pt: 'pt-BR', en: 'en-GB' };

// The pickers work in the device's time zone, so values are parsed and formatted in it.
function toPickerOptions({ mode, value, minimumDate, maximumDate }) {
  return {
    mode,
    value: moment(value, VALUE_FORMATS[mode]).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
  };
}

function formatValue(date, mode) {
  return moment(date).format(VALUE_FORMATS[mode]);
}

function AndroidPickerDialog(props) {
  const { mode, onConfirm, onCancel } = props;
  const handleConfirm = useEffectEvent((_, date) => onConfirm(formatValue(date, mode)));
  const handleCancel = useEffectEvent(() => onCancel());
  const [options] = useState(() => toPickerOptions(props));

  // The library's component reopens the dialog, losing the selection, when a callback changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: handleConfirm,
      onDismiss: handleCancel,
      onError: handleCancel,
    });
    return () => {
      DateTimePickerAndroid.dismiss(options.mode);
    };
  }, [options]);

  return null;
}

function IosPickerSheet(props) {
  const { mode, title, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const options = toPickerOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);

  return (
    <Sheet title={title} onClose={onCancel}>
      <NativeDateTimePicker
        {...options}
        value={selectedDate}
        display="spinner"
        locale={IOS_LOCALES[i18n.language]}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
      <Button
        label={t('common:actions.confirm')}
        onPress={() => onConfirm(formatValue(selectedDate, mode))}
      />
      <Button label={t('common:actions.cancel')} variant="quiet" onPress={onCancel} />
    </Sheet>
  );
}

/** @param {import('./types').DateTimePickerProps} props */
export function DateTimePicker(props) {
  return Platform.OS === 'ios' ? <IosPickerSheet {...props} /> : <AndroidPickerDialog {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
