import { type Batch, type CompetitionEntry, scoreSchema } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import { formatStyleCategory, MAX_SCORE } from '@/domain/competition-entries';
import {
  acceptField,
  combineFields,
  type FormResult,
  parseNameField,
  parseNumberField,
  parseTextField,
} from '@/domain/field-parsers';

export type CompetitionEntryFields = Omit<CompetitionEntry, 'id'>;
export type CompetitionEntryValues = Omit<CompetitionEntryFields, 'score'> & { score: string };

/** A score sheet prints the total as '38/50'. */
const DENOMINATOR_PATTERN = new RegExp(`/\\s*${MAX_SCORE}\\s*$`);

export function createEntryValues({ style }: Batch, today: CalendarDate): CompetitionEntryValues {
  return {
    competition: '',
    date: today,
    category: formatStyleCategory(style),
    specialIngredients: '',
    score: '',
    award: '',
    feedback: '',
  };
}

export function toEntryValues({ id, score, ...fields }: CompetitionEntry): CompetitionEntryValues {
  return { ...fields, score: String(score ?? '') };
}

export function parseEntry(values: CompetitionEntryValues): FormResult<CompetitionEntryFields> {
  return combineFields<CompetitionEntryFields>({
    competition: parseNameField(values.competition, 'Enter the competition’s name'),
    date: acceptField(values.date),
    category: parseTextField(values.category),
    specialIngredients: parseTextField(values.specialIngredients),
    score: parseNumberField(values.score.replace(DENOMINATOR_PATTERN, ''), {
      schema: scoreSchema,
      rangeMessage: `Enter 0 to ${MAX_SCORE}`,
    }),
    award: parseTextField(values.award),
    feedback: parseTextField(values.feedback),
  });
}
