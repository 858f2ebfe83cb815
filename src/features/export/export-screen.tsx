import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { GlassIllustration } from '@/components/glass-illustration';
import { TopBar } from '@/components/headers';
import { Screen, ScreenScrollView } from '@/components/screen';
import { type FailureDescription, TaskFailure } from '@/components/task-failure';
import { TaskProgress } from '@/components/task-progress';
import { SAVE_FAILED_MESSAGE, useAction } from '@/components/use-action';
import { useCancelableTask } from '@/components/use-cancelable-task';
import { useBatches, useStore } from '@/store/hooks';
import { OutOfSpaceError } from '@/store/transfer/free-space';

import { createExport, type CreatedExport, type ExportChoice } from './create-export';
import { ExportOptions } from './export-options';
import { ExportResult } from './export-result';

function describeError(error: unknown): FailureDescription {
  if (!(error instanceof OutOfSpaceError)) {
    return { icon: CircleAlert, title: 'Couldn’t export', message: SAVE_FAILED_MESSAGE };
  }
  const message = `${error.message} Free some up, or export without photos.`;
  return { icon: HardDrive, title: 'Not enough space', message };
}

function ExportSteps(): ReactNode {
  const store = useStore();
  const { haptics, sharing, toasts } = store.services;
  const runAction = useAction();
  const { status, start, cancel, failure, dismissFailure } = useCancelableTask();
  const [choice, setChoice] = useState<ExportChoice>({ format: 'json', includesPhotos: true });
  const [createdExport, setCreatedExport] = useState<CreatedExport | null>(null);

  function share({ file, mimeType }: CreatedExport): void {
    runAction(() => sharing.shareFile(file, mimeType), 'Couldn’t share the file');
  }

  function startExport(): void {
    start('Exporting', async (options) => {
      const result = await createExport(store, choice, options);
      if (options.signal?.aborted) return;
      haptics.play('success');
      toasts.showSuccess('Export ready');
      setCreatedExport(result);
      share(result);
    });
  }

  if (createdExport) {
    return <ExportResult createdExport={createdExport} onShare={() => share(createdExport)} />;
  }
  if (failure) {
    return (
      <TaskFailure {...describeError(failure.error)}>
        <Button label="Try again" onPress={dismissFailure} />
      </TaskFailure>
    );
  }
  if (status) {
    return (
      <TaskProgress {...status} message="Keep the app open until it finishes." onCancel={cancel} />
    );
  }
  return <ExportOptions choice={choice} onChange={setChoice} onExport={startExport} />;
}

export function ExportScreen(): ReactNode {
  const hasBatches = useBatches().length > 0;
  return (
    <Screen>
      <TopBar title="Export" />
      {hasBatches ? (
        <ExportSteps />
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration={<GlassIllustration />}
            title="Nothing to export yet"
            message="Log a batch first, then come back for a backup or a spreadsheet."
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
