import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { type FailureDescription, TaskFailure } from '@/components/task-failure';
import { SAVE_FAILED_MESSAGE } from '@/components/use-action';
import { getUserMessage } from '@/domain/user-error';
import {
  INVALID_BACKUP_TITLE,
  InvalidBackupError,
  NewerBackupError,
} from '@/formats/export-file/errors';
import { OutOfSpaceError } from '@/store/transfer/free-space';

function describeError(error: unknown): FailureDescription {
  if (error instanceof InvalidBackupError) {
    return { icon: FileX, title: INVALID_BACKUP_TITLE, message: error.message };
  }
  if (error instanceof NewerBackupError) {
    const message = 'It was made by a newer version of the app.';
    return { icon: CircleArrowUp, title: error.message, message };
  }
  if (error instanceof OutOfSpaceError) {
    return { icon: HardDrive, title: 'Not enough space', message: error.message };
  }
  const message = getUserMessage(error, SAVE_FAILED_MESSAGE);
  return { icon: CircleAlert, title: 'Couldn’t import this file', message };
}

interface ImportFailureProps {
  error: unknown;
  /** Present when the same file can be tried again. */
  onRetry?: () => void;
  onChooseAnother: () => void;
}

export function ImportFailure({ error, onRetry, onChooseAnother }: ImportFailureProps): ReactNode {
  const { message, ...description } = describeError(error);
  return (
    <TaskFailure {...description} message={`${message}\nYour log hasn’t changed.`}>
      {onRetry ? <Button label="Try again" onPress={onRetry} /> : null}
      <Button
        variant={onRetry ? 'secondary' : 'primary'}
        label="Choose another file"
        onPress={onChooseAnother}
      />
    </TaskFailure>
  );
}
