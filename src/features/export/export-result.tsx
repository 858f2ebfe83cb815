import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { ScreenScrollView } from '@/components/screen';
import { formatBatchCount, formatCount } from '@/domain/format-figures';
import { formatFileSize } from '@/domain/format-file-size';

import type { CreatedExport } from './create-export';

interface ExportResultProps {
  createdExport: CreatedExport;
  onShare: () => void;
}

/** Never says that the file was saved: the share sheet does not report a cancellation. */
export function ExportResult({ createdExport, onShare }: ExportResultProps): ReactNode {
  const { file, sizeBytes, missingPhotoCount, unreadableRecordCount } = createdExport;
  return (
    <ScreenScrollView>
      <EmptyState
        icon={FileCheck}
        title="Your file is ready"
        message={`${file.name}, ${formatFileSize(sizeBytes)}\n\nThe app doesn’t keep it, so save it somewhere safe if you haven’t yet.`}
      >
        {missingPhotoCount > 0 ? (
          <Notice tone="warning">
            {`It leaves out ${formatCount(missingPhotoCount, 'photo')} missing from this phone.`}
          </Notice>
        ) : null}
        {unreadableRecordCount > 0 ? (
          <Notice tone="warning">
            {`It leaves out ${formatBatchCount(unreadableRecordCount)} that couldn’t be read.`}
          </Notice>
        ) : null}
        <Button label="Save or send" onPress={onShare} />
        <Button variant="secondary" label="Done" onPress={goBack} />
      </EmptyState>
    </ScreenScrollView>
  );
}
