import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { OptionRow } from '@/components/option-row';
import { Text } from '@/components/text';
import type { Question } from '@/formats/external/import-types';
import { spacing } from '@/theme/theme';
import { createThemedStyles } from '@/theme/use-theme';

interface QuestionCardProps {
  question: Question;
  answer: string | null;
  onAnswer: (answer: string) => void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.card, answer === null && styles.unanswered]}>
      <Text variant="cardTitle" role="heading">
        {question.prompt}
      </Text>
      <Text variant="secondary" color="textMuted">
        {question.detail}
      </Text>
      <View role="radiogroup" aria-label={question.prompt}>
        {question.options.map(({ value, label }) => (
          <OptionRow
            key={value}
            role="radio"
            label={label}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 2, paddingBottom: spacing.xs },
  unanswered: { borderColor: colors.accent },
}));
