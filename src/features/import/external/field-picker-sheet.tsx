import type { ReactNode } from 'react';

import { OptionRow } from '@/components/option-row';
import { Sheet } from '@/components/sheet';
import { SheetList } from '@/components/sheet-list';
import { Text } from '@/components/text';
import type { PreviewColumn } from '@/formats/external/import-types';
import { BATCH_FIELD_LABELS, type BatchField } from '@/formats/spreadsheet/batch-fields';

const FIELDS = Object.keys(BATCH_FIELD_LABELS) as BatchField[];

interface FieldPickerSheetProps {
  column: PreviewColumn;
  field: BatchField | undefined;
  isOpen: boolean;
  onSelect: (field: BatchField) => void;
  onClose: () => void;
}

export function FieldPickerSheet({
  column,
  field,
  onSelect,
  ...sheet
}: FieldPickerSheetProps): ReactNode {
  return (
    <Sheet isTall title={`Import “${column.header}” as`} closeLabel="Close" {...sheet}>
      <Text variant="secondary" color="textMuted" numberOfLines={2}>
        {column.sampleValues.join(' · ') || 'This column is empty.'}
      </Text>
      <SheetList
        data={FIELDS}
        renderItem={({ item }) => (
          <OptionRow
            role="radio"
            label={BATCH_FIELD_LABELS[item]}
            isSelected={item === field}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}
