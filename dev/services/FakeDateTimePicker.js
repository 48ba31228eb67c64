import { useEffect, useEffectEvent } from 'react';
import { showSystemSheet } from '../device/systemSheet';

/** @param {import('../../src/services/types').DateTimePickerProps} props */
export function FakeDateTimePicker(props) {
  const { mode, value, minimumDate, maximumDate, title, onConfirm, onCancel } = props;

  const reportResult = useEffectEvent(result => (result ? onConfirm(result) : onCancel()));
  const showPicker = useEffectEvent(signal =>
    showSystemSheet({
      title,
      signal,
      renderContent: close => (
        <form action={formData => close(formData.get('value'))}>
          <input
            name="value"
            aria-label={mode === 'date' ? 'Date' : 'Time'}
            type={mode}
            defaultValue={value}
            min={minimumDate}
            max={maximumDate}
            required
          />
          <button className="primary">OK</button>
        </form>
      ),
    }),
  );

  useEffect(() => {
    const controller = new AbortController();
    showPicker(controller.signal).then(result => {
      if (!controller.signal.aborted) {
        reportResult(result);
      }
    });
    return () => controller.abort();
  }, []);

  return null;
}
