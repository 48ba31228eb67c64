import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

/** Asks before an action. `message` and `children` state its consequence. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  isBusy,
  isDisabled,
  error,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      {children}
      <ErrorNotice error={error} />
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
