import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import Beer from 'lucide-react-native/icons/beer';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileCode from 'lucide-react-native/icons/file-code';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { ScreenFooter, ScreenScrollView } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/theme/theme';

const SOURCES = [
  { icon: Archive, title: 'A backup from this app', subtitle: 'Your whole log, with its photos' },
  { icon: Beer, title: 'Brewfather', subtitle: 'A batch, a recipe or “Export all”, as JSON' },
  { icon: FileCode, title: 'BeerXML', subtitle: 'From BeerSmith, Brewer’s Friend and others' },
  { icon: Table, title: 'A spreadsheet', subtitle: 'One row a batch, saved as CSV' },
  { icon: Activity, title: 'A hydrometer log', subtitle: 'Tilt, RAPT or Brewfather readings' },
];

interface ImportStartProps {
  isPicking: boolean;
  onChooseFile: () => void;
}

export function ImportStart({ isPicking, onChooseFile }: ImportStartProps): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Text variant="metric" role="heading">
            Bring your brews with you
          </Text>
          <Text color="textMuted">
            Choose any of these files. You’ll see what’s in it before anything changes, and you can
            undo the import afterwards.
          </Text>
        </View>
        <RowCard>
          {SOURCES.map((source) => (
            <Row key={source.title} {...source} onPress={onChooseFile} />
          ))}
        </RowCard>
        <RowCard>
          <Row
            icon={CloudDownload}
            title="Restore a cloud backup"
            subtitle="If backup was on for your old phone"
            onPress={() => router.navigate('/restore')}
          />
        </RowCard>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Choose a file"
          isBusy={isPicking}
          onPress={onChooseFile}
          style={styles.button}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  button: { flex: 1 },
});
