import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/chip';
import { Field } from '@/components/form/field';
import { TextInput } from '@/components/form/text-input';

import { useBatchForm } from './batch-form-context';
import { Suggestions } from './suggestions';
import { addTags } from './tags';

export function TagsField(): ReactNode {
  const { form, parseContext } = useBatchForm();
  const { field: namesField } = useController({ control: form.control, name: 'tagNames' });
  const {
    field: { ref, value: text, onChange: setText, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'tagText' });
  const tagNames = namesField.value;

  function commitText(committedText: string): void {
    const result = addTags(tagNames, committedText, parseContext.knownTagNames);
    if (result.isValid) namesField.onChange(result.value);
    form.setValue('tagText', result.isValid ? '' : committedText, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Field label="Tags" errorMessage={error?.message}>
      {tagNames.length > 0 ? (
        <ChipGroup>
          {tagNames.map((tagName) => (
            <Chip
              key={tagName}
              label={tagName}
              accessibilityLabel={`Remove tag ${tagName}`}
              trailingIcon={X}
              isSelected
              onPress={() => namesField.onChange(tagNames.filter((name) => name !== tagName))}
            />
          ))}
        </ChipGroup>
      ) : null}
      <TextInput
        ref={ref}
        label="Tags"
        placeholder="Add a tag"
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        isInvalid={error !== undefined}
        value={text}
        onChangeText={(typedText) =>
          typedText.endsWith(',') ? commitText(typedText) : setText(typedText)
        }
        onSubmitEditing={() => commitText(text)}
        onBlur={onBlur}
      />
      <Suggestions
        names={parseContext.knownTagNames}
        query={text}
        excludedNames={tagNames}
        onSelect={commitText}
      />
    </Field>
  );
}
