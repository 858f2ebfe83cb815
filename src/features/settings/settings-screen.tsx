import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';

import { RowCard } from '@/components/card';
import { Deferred } from '@/components/deferred';
import { TabHeader } from '@/components/headers';
import { Row } from '@/components/row';
import { Screen, ScreenScrollView } from '@/components/screen';

import { AppearanceSection } from './appearance-section';
import { BackupSection } from './backup/backup-section';
import { DataSection } from './data-section';
import { RemindersSection } from './reminders-section';
import { UnitsSection } from './units-section';

export const SettingsScreen = memo(function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <AppearanceSection />
        <RemindersSection />
        <Deferred>
          <UnitsSection />
          <BackupSection />
          <DataSection />
          <RowCard>
            <Row icon={Info} title="About" onPress={() => router.navigate('/about')} />
          </RowCard>
        </Deferred>
      </ScreenScrollView>
    </Screen>
  );
});
