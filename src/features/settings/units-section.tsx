import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/card';
import { openSheet } from '@/components/navigation';
import { Row } from '@/components/row';
import { SegmentedControl, type SegmentedControlProps } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useUpdateSettings } from '@/components/use-update-settings';
import { useSettings } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { SettingsGroup } from './settings-group';

function UnitRow<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{props.label}</Text>
      <View style={styles.control}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

export function UnitsSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup title="Units">
      <RowCard>
        <UnitRow
          label="Measures"
          options={{ metric: 'Metric', us: 'US' }}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
        <UnitRow
          label="Gravity"
          options={{ sg: 'SG', plato: 'Plato' }}
          value={settings.gravityUnit}
          onChange={(gravityUnit) => updateSettings({ gravityUnit })}
        />
        <UnitRow
          label="Colour"
          options={{ srm: 'SRM', ebc: 'EBC' }}
          value={settings.colorUnit}
          onChange={(colorUnit) => updateSettings({ colorUnit })}
        />
        <Row
          title="Refractometer correction"
          value={String(settings.wortCorrectionFactor)}
          onPress={() => openSheet('wort-correction')}
        />
      </RowCard>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1 },
  control: { minWidth: 160 },
});
