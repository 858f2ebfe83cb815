import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/chip';

import { FILTER_LABELS, type FilterName } from './filter-options';
import { FilterSheet } from './filter-sheet';

interface FilterChipProps {
  filterName: FilterName;
  selectedValues: readonly string[];
  onChange: (selectedValues: string[]) => void;
}

export function FilterChip(props: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = FILTER_LABELS[props.filterName];
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Filter by ${label.toLowerCase()}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </>
  );
}
