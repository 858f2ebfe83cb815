import { useCallback, useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/domain/checkpoint';

export interface TaskStatus {
  title: string;
  /** From 0 to 1. */
  fraction: number;
}

interface CancelableTask {
  /** Null while no task runs. */
  status: TaskStatus | null;
  /** Does nothing while another task runs. A rejection after `cancel` is not reported. */
  start: (title: string, task: (options: TaskOptions) => Promise<void>) => void;
  cancel: () => void;
  /** Set when the last task rejected. */
  failure: { error: unknown } | null;
  dismissFailure: () => void;
}

/** Runs one long task at a time, and aborts it when the component unmounts. */
export function useCancelableTask(): CancelableTask {
  const [status, setStatus] = useState<TaskStatus | null>(null);
  const [failure, setFailure] = useState<CancelableTask['failure']>(null);
  const activeController = useRef<AbortController | null>(null);

  const start = useCallback<CancelableTask['start']>((title, task) => {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    let displayedPercent = 0;

    function displayProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent === displayedPercent) return;
      displayedPercent = percent;
      setStatus({ title, fraction });
    }

    setFailure(null);
    setStatus({ title, fraction: 0 });
    task({ signal: controller.signal, onProgress: displayProgress })
      .catch((error: unknown) => {
        if (!controller.signal.aborted) setFailure({ error });
      })
      .finally(() => {
        activeController.current = null;
        setStatus(null);
      });
  }, []);

  const cancel = useCallback(() => activeController.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  return { status, start, cancel, failure, dismissFailure: () => setFailure(null) };
}
