import type { TastingNote } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import {
  acceptField,
  combineFields,
  type FormResult,
  parseTextField,
  requireField,
} from '@/domain/field-parsers';

export type TastingNoteFields = Omit<TastingNote, 'id'>;
export type TastingNoteValues = Omit<TastingNoteFields, 'rating'> & { rating: number | null };

export function createTastingNoteValues(today: CalendarDate): TastingNoteValues {
  return {
    date: today,
    rating: null,
    appearance: '',
    aroma: '',
    flavour: '',
    mouthfeel: '',
    overall: '',
  };
}

export function parseTastingNote(values: TastingNoteValues): FormResult<TastingNoteFields> {
  return combineFields<TastingNoteFields>({
    date: acceptField(values.date),
    rating: requireField(acceptField(values.rating), 'Choose a rating'),
    appearance: parseTextField(values.appearance),
    aroma: parseTextField(values.aroma),
    flavour: parseTextField(values.flavour),
    mouthfeel: parseTextField(values.mouthfeel),
    overall: parseTextField(values.overall),
  });
}
