import type { ImportChoices, Notice, Question } from './import-types';

/** Collects the questions and notices of one preview. */
export class ImportReport {
  readonly questions: Question[] = [];
  readonly notices: Notice[];

  constructor(
    private readonly answers: ImportChoices['answers'],
    initialNotices: readonly Notice[] = [],
  ) {
    this.notices = [...initialNotices];
  }

  /** Lists the question once and returns the brewer's answer, else `defaultAnswer`. */
  askQuestion<Value extends string, Default extends Value | null>(
    question: Omit<Question<Value>, 'answer'>,
    defaultAnswer: Default,
  ): Value | Default {
    const chosenOption = question.options.find(({ value }) => value === this.answers[question.id]);
    const answer = chosenOption?.value ?? defaultAnswer;
    if (!this.questions.some(({ id }) => id === question.id)) {
      this.questions.push({ ...question, answer });
    }
    return answer;
  }

  addNotice(kind: Notice['kind'], subject: string, message: string, count = 1): void {
    this.notices.push({ kind, subject, message, count });
  }
}
