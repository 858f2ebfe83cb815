import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ScreenFooter, useContentInsets } from '@/components/screen';
import { Text } from '@/components/text';
import type { ImportPreview } from '@/formats/external/import-types';
import { spacing } from '@/theme/theme';

import type { PreviewTab } from './preview-items';
import { PreviewRow } from './preview-row';
import type { PreviewSession } from './preview-session';
import { PreviewTabs } from './preview-tabs';
import { QuestionCard } from './question-card';

const NO_SCROLL_ANCHORING = { disabled: true };

interface PreviewLayoutProps {
  preview: ImportPreview;
  session: PreviewSession;
  heading: string;
  tabs: readonly PreviewTab[];
  /** Null when there is nothing to import. */
  action: { label: string; onPress: () => void } | null;
  /** Displayed between the questions and the tabs. */
  children?: ReactNode;
}

function PreviewFooter({
  preview,
  session,
  action,
}: Pick<PreviewLayoutProps, 'preview' | 'session' | 'action'>): ReactNode {
  const hasOpenQuestion = preview.questions.some(({ answer }) => answer === null);
  const button = hasOpenQuestion
    ? { label: 'Answer above to import', isDisabled: true, onPress: () => undefined }
    : (action ?? { label: 'Choose another file', onPress: session.onChooseAnother });
  return (
    <ScreenFooter>
      <Button {...button} isBusy={session.isUpdating} style={styles.button} />
    </ScreenFooter>
  );
}

/** The heading, the questions, one virtualised list with its tabs, and the main button. */
export function PreviewLayout({
  preview,
  session,
  heading,
  tabs,
  action,
  children,
}: PreviewLayoutProps): ReactNode {
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const selectedTab = tabs.find(({ label }) => label === selectedLabel) ?? tabs[0];
  const items = selectedTab?.items ?? [];
  const { choices, onChoicesChange } = session;

  const header = (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text variant="metric" role="heading" aria-live="polite">
          {heading}
        </Text>
        <Text variant="secondary" color="textMuted">
          {preview.formatLabel} · {session.displayName}
        </Text>
      </View>
      {preview.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={choices.answers[question.id] ?? question.answer}
          onAnswer={(answer) =>
            onChoicesChange({ ...choices, answers: { ...choices.answers, [question.id]: answer } })
          }
        />
      ))}
      {children}
      {selectedTab ? (
        <PreviewTabs
          tabs={tabs}
          selectedTab={selectedTab}
          onSelect={({ label }) => setSelectedLabel(label)}
        />
      ) : null}
    </View>
  );

  return (
    <>
      <FlashList
        data={items}
        getItemType={(item) => item.kind}
        renderItem={({ item, index }) => (
          <PreviewRow item={item} isFirst={index === 0} isLast={index === items.length - 1} />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={useContentInsets()}
      />
      <PreviewFooter preview={preview} session={session} action={action} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  title: { gap: 2, paddingTop: spacing.sm },
  button: { flex: 1 },
});
