import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { TopBar } from '@/components/headers';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { useAction } from '@/components/use-action';
import type { AppFile } from '@/services/file-storage';
import { runCleanup } from '@/store/cleanup';
import { useStore } from '@/store/hooks';
import { detectExport } from '@/store/transfer/read-export';

import { BackupImport } from './backup-import';
import { ExternalImport } from './external/external-import';
import { ImportResult } from './import-result';
import { ImportStart } from './import-start';

type Step =
  | { kind: 'start' }
  /** A backup that Restore copied to the temporary directory. This screen deletes it. */
  | { kind: 'restore'; file: AppFile }
  | { kind: 'picked'; file: AppFile; displayName: string; isBackup: boolean }
  | { kind: 'result'; summary: string };

/** No separator, escape or leading dot, because a deep link can set the name. */
const SAFE_FILE_NAME_PATTERN = /^\w[\w.-]{0,200}$/;

function getInitialStep(fileName: unknown): Step {
  return typeof fileName === 'string' && SAFE_FILE_NAME_PATTERN.test(fileName)
    ? { kind: 'restore', file: { directory: 'temporary', name: fileName } }
    : { kind: 'start' };
}

export function ImportScreen(): ReactNode {
  const store = useStore();
  const { filePicker, fileStorage, haptics, system } = store.services;
  const runAction = useAction();
  const { fileName } = useLocalSearchParams();
  const [step, setStep] = useState(() => getInitialStep(fileName));
  const [isPicking, setIsPicking] = useState(false);

  // The file is a copy and can take hundreds of megabytes, so it is deleted with its step.
  useEffect(() => {
    if (!('file' in step)) return;
    return () => void runCleanup(() => fileStorage.deleteFile(step.file));
  }, [step, fileStorage]);

  async function pickFile(): Promise<void> {
    const file: AppFile = { directory: 'temporary', name: `import-${system.createId()}` };
    setIsPicking(true);
    const picked = await filePicker.pickFile(file).finally(() => setIsPicking(false));
    if (!picked) return;
    setStep({ kind: 'picked', file, ...picked, isBackup: await detectExport(store, file) });
  }

  function chooseFile(): void {
    if (!isPicking) runAction(pickFile, 'Couldn’t open that file');
  }

  function showResult(summary: string): void {
    haptics.play('success');
    setStep({ kind: 'result', summary });
  }

  function renderStep(): ReactNode {
    const returnToStart = (): void => setStep({ kind: 'start' });
    if (step.kind === 'start')
      return <ImportStart isPicking={isPicking} onChooseFile={chooseFile} />;
    if (step.kind === 'result')
      return <ImportResult summary={step.summary} onUndone={returnToStart} />;

    const props = {
      file: step.file,
      onImported: showResult,
      onChooseAnother: chooseFile,
      onCancel: step.kind === 'restore' ? goBack : returnToStart,
    };
    return step.kind === 'restore' || step.isBackup ? (
      <BackupImport key={step.file.name} {...props} />
    ) : (
      <ExternalImport key={step.file.name} displayName={step.displayName} {...props} />
    );
  }

  return (
    <Screen>
      <TopBar title={step.kind === 'restore' ? 'Restore' : 'Import'} />
      {renderStep()}
    </Screen>
  );
}
