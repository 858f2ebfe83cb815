import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Deferred } from '@/components/deferred';
import { Switch } from '@/components/switch';
import { Text } from '@/components/text';
import { spacing } from '@/theme/theme';

import { useBatchForm } from './batch-form-context';
import { StepIndicator } from './step-indicator';
import { STEPS } from './steps';

interface StepProps {
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
}

export function FullLayout(): ReactNode {
  return STEPS.map(({ name, Fields }, index) =>
    index === 0 ? (
      <Fields key={name} />
    ) : (
      <Deferred key={name}>
        <Text variant="title" role="heading" style={styles.sectionTitle}>
          {name}
        </Text>
        <Fields />
      </Deferred>
    ),
  );
}

export function GuidedLayout({ stepIndex, onStepChange }: StepProps): ReactNode {
  const { form } = useBatchForm();
  const step = STEPS[stepIndex];

  // A save from another step cannot focus this step's invalid field, which is not mounted yet.
  useEffect(() => {
    const invalidName = step?.fieldNames.find((name) => form.getFieldState(name).invalid);
    if (invalidName) form.setFocus(invalidName);
  }, [form, step]);

  if (!step) return null;
  return (
    <>
      <StepIndicator stepIndex={stepIndex} onSelect={onStepChange} />
      <View style={styles.introduction}>
        <Text variant="metric" role="heading">
          {step.question}
        </Text>
        <Text variant="secondary" color="textMuted">
          {step.explanation}
        </Text>
      </View>
      <step.Fields />
    </>
  );
}

export function FormFooter({
  stepIndex,
  onStepChange,
  onSave,
}: StepProps & { onSave: () => void }): ReactNode {
  const { form, isGuided } = useBatchForm();
  const nextStep = isGuided ? STEPS[stepIndex + 1] : undefined;

  async function advanceIfValid(): Promise<void> {
    const isValid = await form.trigger(STEPS[stepIndex]?.fieldNames, { shouldFocus: true });
    if (isValid) onStepChange(stepIndex + 1);
  }

  return (
    <>
      {isGuided && stepIndex === 0 ? (
        <Button variant="secondary" label="Save" onPress={onSave} style={styles.secondary} />
      ) : null}
      {isGuided && stepIndex > 0 ? (
        <Button
          variant="secondary"
          label="Back"
          onPress={() => onStepChange(stepIndex - 1)}
          style={styles.secondary}
        />
      ) : null}
      <Button
        label={nextStep ? `Next: ${nextStep.name}` : 'Save'}
        onPress={nextStep ? () => void advanceIfValid() : onSave}
        style={styles.main}
      />
    </>
  );
}

export function GuidedSwitch(props: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  return (
    <>
      <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.2} aria-hidden>
        Guided
      </Text>
      <Switch label="Guided" {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.md, marginBottom: -spacing.xs },
  introduction: { gap: spacing.xs },
  secondary: { minWidth: 104 },
  main: { flex: 1 },
});
