import { useRef, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';

import { getUserMessage } from '@/domain/user-error';
import { useServices } from '@/services/services-context';

import { goBack } from '../navigation';
import { SAVE_FAILED_MESSAGE } from '../use-action';
import { useDiscardGuard } from './use-discard-guard';
import type { ParsedForm } from './use-parsed-form';

export interface Deletion {
  /** The button's label, such as 'Delete note'. */
  label: string;
  question: string;
  perform: () => Promise<unknown>;
}

export interface SubmissionOptions<Values extends FieldValues, Parsed, Result> {
  form: ParsedForm<Values, Parsed>;
  save: (parsed: Parsed) => Promise<Result>;
  /** The toast displayed after `save` resolves. */
  savedMessage: string;
  /** Defaults to going back. */
  onSaved?: (result: Result) => void;
  onInvalid?: (fieldNames: string[]) => void;
}

interface Submission {
  submit: () => void;
  confirmDeletion: (deletion: Deletion) => void;
  failure: { title: string; message: string } | null;
}

/** TalkBack reads a displayed error through `aria-live`, which iOS ignores. */
function announceError(message: string | undefined): void {
  if (Platform.OS === 'ios' && message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}

/** Saves at most once. A failure keeps the form open with its text. */
export function useFormSubmission<Values extends FieldValues, Parsed, Result>({
  form,
  save,
  savedMessage,
  onSaved = goBack,
  onInvalid,
}: SubmissionOptions<Values, Parsed, Result>): Submission {
  const { dialogs, haptics, toasts } = useServices();
  const { isDirty } = useFormState({ control: form.control });
  const liftGuard = useDiscardGuard(isDirty);
  const [failure, setFailure] = useState<Submission['failure']>(null);
  // A ref, because a second tap can arrive before the next render.
  const isCommitting = useRef(false);

  async function commit<Value>(
    write: () => Promise<Value>,
    failureTitle: string,
    onCommitted: (value: Value) => void,
  ): Promise<void> {
    if (isCommitting.current) return;
    isCommitting.current = true;
    let value: Value;
    try {
      value = await write();
    } catch (error) {
      isCommitting.current = false;
      haptics.play('error');
      announceError(failureTitle);
      setFailure({ title: failureTitle, message: getUserMessage(error, SAVE_FAILED_MESSAGE) });
      return;
    }
    haptics.play('success');
    liftGuard();
    onCommitted(value);
  }

  function showErrors(messages: Record<string, string>): void {
    haptics.play('error');
    announceError(Object.values(messages)[0]);
    onInvalid?.(Object.keys(messages));
    // Displays every message, focuses the first invalid field, and revalidates on each change.
    void form.handleSubmit(() => undefined)();
  }

  function submit(): void {
    const parsed = form.parseValues();
    if (!parsed.isValid) return showErrors(parsed.messages);
    void commit(
      () => save(parsed.value),
      'Couldn’t save. Nothing you entered is lost.',
      (result) => {
        toasts.showSuccess(savedMessage);
        onSaved(result);
      },
    );
  }

  async function confirmDeletion({ question, perform }: Deletion): Promise<void> {
    const options = { title: question, confirmLabel: 'Delete', isDestructive: true };
    if (await dialogs.confirm(options)) await commit(perform, 'Couldn’t delete', goBack);
  }

  return { submit, confirmDeletion: (deletion) => void confirmDeletion(deletion), failure };
}
