import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/card';
import { OptionRow } from '@/components/option-row';
import type { CompetitionEntry } from '@/domain/batch';
import { useDateFormatter } from '@/store/hooks';

interface EntrySelectorProps {
  entries: readonly CompetitionEntry[];
  selectedId: string | undefined;
  onChange: (entryId: string) => void;
}

export function EntrySelector({ entries, selectedId, onChange }: EntrySelectorProps): ReactNode {
  const { formatDay } = useDateFormatter();
  return (
    <View role="radiogroup" aria-label="Competition">
      <RowCard>
        {entries.map(({ id, competition, date }) => (
          <OptionRow
            key={id}
            role="radio"
            label={`${competition} · ${formatDay(date)}`}
            isSelected={id === selectedId}
            onPress={() => onChange(id)}
          />
        ))}
      </RowCard>
    </View>
  );
}
