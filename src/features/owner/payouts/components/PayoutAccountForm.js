import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { OptionRow } from '../../../../components/OptionCard';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { spacing } from '../../../../theme';
import { SwitchField } from '../../components/SwitchField';
import { usePayoutForm } from '../form/usePayoutForm';
import { DestinationStep } from './DestinationStep';
import { PayoutFields } from './PayoutFields';
import { StepProgress } from './StepProgress';

const ICONS_BY_HOLDER_KIND = { individual: 'account-outline', corporation: 'domain' };

function HolderKindPicker({ control }) {
  const { t } = useTranslation('ownerPayouts');
  const { field } = useController({ control, name: 'holderKind' });
  return (
    <View role="radiogroup" aria-label={t('steps.holder.title')} style={styles.options}>
      {Object.entries(ICONS_BY_HOLDER_KIND).map(([kind, icon]) => (
        <OptionRow
          key={kind}
          icon={icon}
          title={t(`holderKinds.${kind}.title`)}
          subtitle={t(`holderKinds.${kind}.subtitle`)}
          isSelected={kind === field.value}
          onPress={() => field.onChange(kind)}
        />
      ))}
    </View>
  );
}

export function PayoutAccountForm({ user, onCreated }) {
  const { t } = useTranslation('ownerPayouts');
  const isOffline = useIsOffline();
  const {
    form,
    steps,
    stepIndex,
    isLastStep,
    isSubmitting,
    requestError,
    submitStep,
    showPreviousStep,
  } = usePayoutForm({ user, onCreated });
  const step = steps[stepIndex];

  return (
    <>
      <Screen
        // A new step starts scrolled to its top.
        key={stepIndex}
        header={
          <ScreenHeader
            title={t('account.title')}
            onBack={stepIndex > 0 ? showPreviousStep : undefined}
          />
        }
        offlineMessage={t('form.offlineMessage')}
        footer={
          <>
            <ErrorNotice error={requestError} />
            <Button
              label={t(isLastStep ? 'form.submit' : 'common:actions.continue')}
              isBusy={isSubmitting}
              isDisabled={isLastStep && isOffline}
              onPress={submitStep}
            />
          </>
        }
      >
        <StepProgress steps={steps} stepIndex={stepIndex} />
        {step.name === 'holder' && <HolderKindPicker control={form.control} />}
        {step.name === 'homeAddress' && (
          <SwitchField
            control={form.control}
            name="isHomeAddressSame"
            title={t('fields.isHomeAddressSame')}
          />
        )}
        {step.name === 'destination' ? (
          <DestinationStep form={form} step={step} onSubmit={submitStep} />
        ) : (
          <PayoutFields form={form} names={step.fields} onSubmit={submitStep} />
        )}
        {step.name === 'holder' && <Notice icon="lock-outline" message={t('form.privacy')} />}
      </Screen>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
