import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { RowCard } from '@/components/card';
import { TabHeader } from '@/components/headers';
import { Row } from '@/components/row';
import { Screen, ScreenScrollView } from '@/components/screen';

import { AppearanceSection } from './appearance-section';
import { BackupSection } from './backup/backup-section';
import { DataSection } from './data-section';
import { RemindersSection } from './reminders-section';
import { UnitsSection } from './units-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <AppearanceSection />
        <RemindersSection />
        <UnitsSection />
        <BackupSection />
        <DataSection />
        <RowCard>
          <Row icon={Info} title="About" onPress={() => router.navigate('/about')} />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
