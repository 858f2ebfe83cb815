import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { BeerGlass } from '@/components/beer-glass';
import { Button } from '@/components/button';
import { Field } from '@/components/form/field';
import { PickerButton } from '@/components/form/picker-button';
import { OptionRow } from '@/components/option-row';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { SheetList } from '@/components/sheet-list';
import { Text } from '@/components/text';
import { groupByStyle } from '@/domain/batch-groups';
import { findStyle, getDisplaySrm } from '@/domain/styles';
import { getNameKey } from '@/domain/text';
import { useBatches } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { useBatchForm } from './batch-form-context';
import { buildStyleOptions, type StyleOption } from './style-options';

interface StyleOptionsProps {
  selectedName: string;
  onSelect: (styleName: string) => void;
}

function StyleOptions({ selectedName, onSelect }: StyleOptionsProps): ReactNode {
  const [query, setQuery] = useState('');
  const usedStyleNames = groupByStyle(useBatches()).map((group) => group.name);

  function renderOption({ kind, name }: StyleOption): ReactElement {
    if (kind === 'category') {
      return (
        <Text variant="secondary" color="textMuted" isBold role="heading" style={styles.category}>
          {name}
        </Text>
      );
    }
    if (kind === 'custom') {
      return (
        <Button
          variant="secondary"
          icon={Plus}
          label={`Use “${name}”`}
          onPress={() => onSelect(name)}
          style={styles.category}
        />
      );
    }
    return (
      <OptionRow
        role="radio"
        label={name}
        detail={findStyle(name)?.code}
        leading={
          <BeerGlass colorSrm={getDisplaySrm({ style: name, colorSrm: null })} height={30} />
        }
        isSelected={getNameKey(name) === getNameKey(selectedName)}
        onPress={() => onSelect(name)}
      />
    );
  }

  return (
    <>
      <SearchField
        label="Search styles"
        placeholder="Search, or type your own"
        value={query}
        onChange={setQuery}
      />
      <SheetList
        data={buildStyleOptions(query, usedStyleNames)}
        getItemType={(option) => option.kind}
        renderItem={({ item }) => renderOption(item)}
      />
    </>
  );
}

export function StyleField(): ReactNode {
  const { form, isGuided } = useBatchForm();
  const { field, fieldState } = useController({ control: form.control, name: 'style' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field
      label="Style"
      hint={isGuided ? 'Choose one to see its typical numbers in the next step.' : undefined}
      errorMessage={fieldState.error?.message}
    >
      <PickerButton
        label="Style"
        valueText={field.value || null}
        placeholder="Choose a style"
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange('')}
      />
      <Sheet
        title="Style"
        isTall
        closeLabel="Close"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <StyleOptions
          selectedName={field.value}
          onSelect={(styleName) => {
            field.onChange(styleName);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ category: { marginTop: spacing.md } });
