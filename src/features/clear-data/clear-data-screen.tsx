import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Field } from '@/components/form/field';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { TextInput } from '@/components/form/text-input';
import { TopBar } from '@/components/headers';
import { MetricStrip } from '@/components/metric-strip';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { countRecords } from '@/formats/export-file/serialize-export';
import { clearAllData } from '@/store/clear-data';
import { useBatches, useStore } from '@/store/hooks';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

function openExport(): void {
  goBack();
  router.navigate('/export');
}

export function ClearDataScreen(): ReactNode {
  const store = useStore();
  const { haptics, toasts } = store.services;
  const runAction = useAction();
  const counts = countRecords(useBatches(), true);
  const [confirmationText, setConfirmationText] = useState('');
  const [isClearing, setIsClearing] = useState(false);

  async function clearData(): Promise<void> {
    setIsClearing(true);
    await clearAllData(store).finally(() => setIsClearing(false));
    haptics.play('success');
    toasts.showSuccess('All data cleared');
    router.dismissTo('/');
  }

  return (
    <Screen isModal>
      <TopBar
        title="Clear all data"
        leading={<Button variant="link" label="Cancel" isDisabled={isClearing} onPress={goBack} />}
      />
      <FormScrollView>
        <Text>
          This deletes every batch, note, photo, reminder and setting on this phone.{' '}
          <Text isBold>It can’t be undone.</Text>
        </Text>
        <MetricStrip
          metrics={[
            { label: 'Batches', value: String(counts.batches) },
            { label: 'Tasting notes', value: String(counts.tastingNotes) },
            { label: 'Photos', value: String(counts.photos) },
          ]}
        />
        <Notice
          icon={Cloud}
          action={counts.batches > 0 ? { label: 'Export first', onPress: openExport } : undefined}
        >
          Cloud backups remain, and so do files you’ve saved elsewhere.
        </Notice>
        <Field label={FIELD_LABEL}>
          <TextInput
            label={FIELD_LABEL}
            value={confirmationText}
            onChangeText={setConfirmationText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </Field>
        <Button
          variant="danger"
          label="Delete everything"
          isDisabled={confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
          isBusy={isClearing}
          onPress={() => runAction(clearData, 'Couldn’t clear your data')}
        />
      </FormScrollView>
    </Screen>
  );
}
