import { useEffect, useState } from 'react';

import type { ImportChoices, ImportPreview, PreviewBuilder } from '@/formats/external/import-types';
import { useSettings, useToday } from '@/store/hooks';

interface BuiltPreview {
  preview: ImportPreview;
  /** The choices that `preview` was built for. */
  choices: ImportChoices;
}

/** Returns null until the first preview is built, then the latest finished one. */
export function usePreview(
  buildPreview: PreviewBuilder,
  choices: ImportChoices,
): BuiltPreview | null {
  const settings = useSettings();
  const today = useToday();
  const [builtPreview, setBuiltPreview] = useState<BuiltPreview | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    buildPreview(choices, { today, settings }, signal).then(
      (preview) => signal.aborted || setBuiltPreview({ preview, choices }),
      (error: unknown) => signal.aborted || setFailure({ error }),
    );
    return () => controller.abort();
  }, [buildPreview, choices, today, settings]);

  // A builder reports bad input in its preview, so a rejection is a defect for the error boundary.
  if (failure) throw failure.error;
  return builtPreview;
}
