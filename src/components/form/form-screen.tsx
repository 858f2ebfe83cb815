import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/theme';

import { Button } from '../button';
import { TopBar } from '../headers';
import { goBack } from '../navigation';
import { Notice } from '../notice';
import { Screen, ScreenFooter } from '../screen';
import { FormScrollView } from './form-scroll-view';
import { type Deletion, type SubmissionOptions, useFormSubmission } from './use-form-submission';

interface FormScreenProps<Values extends FieldValues, Parsed, Result> extends SubmissionOptions<
  Values,
  Parsed,
  Result
> {
  title: string;
  /** Adds a delete button below the fields. */
  deletion?: Deletion;
  /** Replaces the Save button in the top bar; `renderFooter` must then provide one. */
  headerAction?: ReactNode;
  renderFooter?: (submit: () => void) => ReactNode;
  /** A change remounts the scroll view, which returns it to the top. */
  pageKey?: string;
  children: ReactNode;
}

/** A modal form: Cancel, Save, the discard confirmation, keyboard avoidance and save failures. */
export function FormScreen<Values extends FieldValues, Parsed, Result>({
  title,
  deletion,
  headerAction,
  renderFooter,
  pageKey,
  children,
  ...options
}: FormScreenProps<Values, Parsed, Result>): ReactNode {
  const { submit, confirmDeletion, failure } = useFormSubmission(options);
  const insets = useSafeAreaInsets();
  return (
    <Screen isModal>
      <TopBar
        title={title}
        leading={<Button variant="link" label="Cancel" onPress={goBack} />}
        trailing={headerAction ?? <Button variant="link" label="Save" onPress={submit} />}
      />
      {failure ? (
        <View style={styles.failure}>
          <Notice tone="error" title={failure.title}>
            {failure.message}
          </Notice>
        </View>
      ) : null}
      <FormScrollView key={pageKey}>
        {children}
        {deletion ? (
          <Button
            variant="dangerLink"
            label={deletion.label}
            onPress={() => confirmDeletion(deletion)}
          />
        ) : null}
      </FormScrollView>
      {renderFooter ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter>{renderFooter(submit)}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
