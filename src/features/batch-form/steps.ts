import type { ComponentType } from 'react';

import { BasicsFields } from './basics-fields';
import type { BatchFormValues } from './batch-form-values';
import { DateFields } from './date-fields';
import { GravityFields } from './gravity-fields';
import { NotesFields } from './notes-fields';

interface Step {
  name: string;
  question: string;
  explanation: string;
  Fields: ComponentType;
  /** In display order. */
  fieldNames: readonly (keyof BatchFormValues)[];
}

/** The steps of guided mode, which are also the sections of the full form. */
export const STEPS: readonly Step[] = [
  {
    name: 'Basics',
    question: 'What are you brewing?',
    explanation: 'A name is all you need. Everything else can wait.',
    Fields: BasicsFields,
    fieldNames: ['name', 'style', 'batchSize'],
  },
  {
    name: 'Gravities',
    question: 'How strong is it?',
    explanation:
      'Gravity measures sugar. Take one hydrometer reading before the yeast goes in and one when it’s finished. You can add these later.',
    Fields: GravityFields,
    fieldNames: ['og', 'fg', 'abvManual', 'ibu', 'colorSrm', 'yeast', 'expectedAttenuation'],
  },
  {
    name: 'Dates',
    question: 'When does it happen?',
    explanation: 'Each date goes on your calendar, and we’ll remind you on the day.',
    Fields: DateFields,
    fieldNames: ['status'],
  },
  {
    name: 'Notes',
    question: 'What went in?',
    explanation: 'Write down enough to brew it again. Tags help you find it later.',
    Fields: NotesFields,
    fieldNames: ['tagText', 'recipe', 'observations'],
  },
];

/** Returns -1 when no step has one of `fieldNames`. */
export function findFirstStepIndex(fieldNames: readonly string[]): number {
  return STEPS.findIndex((step) => step.fieldNames.some((name) => fieldNames.includes(name)));
}
