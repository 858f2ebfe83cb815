import { createContext, type ReactNode, use, useCallback, useState } from 'react';

import { BatchPickerSheet } from '@/components/batch-picker-sheet';
import { openBatch } from '@/components/navigation';
import type { BatchGroup } from '@/domain/batch-groups';

type ShowGroup = (group: BatchGroup) => void;

const ShowGroupContext = createContext<ShowGroup | null>(null);

/** Returns a function that lists a group's batches in the enclosing `GroupSheetProvider`. */
export function useShowGroup(): ShowGroup {
  const showGroup = use(ShowGroupContext);
  if (!showGroup) throw new Error('useShowGroup was called outside GroupSheetProvider');
  return showGroup;
}

/** Owns the sheet's state, so that opening the sheet does not re-render the charts. */
export function GroupSheetProvider({ children }: { children: ReactNode }): ReactNode {
  // `group` outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [group, setGroup] = useState<BatchGroup>({ name: '', batches: [] });
  const [isOpen, setIsOpen] = useState(false);
  const showGroup = useCallback((selectedGroup: BatchGroup) => {
    setGroup(selectedGroup);
    setIsOpen(true);
  }, []);

  return (
    <ShowGroupContext value={showGroup}>
      {children}
      <BatchPickerSheet
        title={group.name}
        batches={group.batches}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(batch) => {
          setIsOpen(false);
          openBatch(batch.id);
        }}
      />
    </ShowGroupContext>
  );
}
