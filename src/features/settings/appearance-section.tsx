import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { SegmentedControl } from '@/components/segmented-control';
import { Touchable } from '@/components/touchable';
import { useUpdateSettings } from '@/components/use-update-settings';
import { ACCENTS } from '@/domain/settings';
import { capitalize } from '@/domain/text';
import { useSettings } from '@/store/hooks';
import { getAccentColor, MIN_TOUCH_SIZE } from '@/theme/theme';
import { useTheme } from '@/theme/use-theme';

import { SettingsGroup } from './settings-group';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };
const SWATCH_SIZE = 40;

export function AppearanceSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { colors, scheme } = useTheme();
  return (
    <SettingsGroup title="Appearance">
      <Card>
        <SegmentedControl
          label="Theme"
          options={THEME_LABELS}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <View role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
          {ACCENTS.map((accent) => (
            <Touchable
              key={accent}
              role="radio"
              aria-label={capitalize(accent)}
              aria-checked={accent === settings.accent}
              onPress={() => updateSettings({ accent })}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: getAccentColor(accent, scheme) }]}>
                {accent === settings.accent ? <Check size={20} color={colors.onAccent} /> : null}
              </View>
            </Touchable>
          ))}
        </View>
      </Card>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -4 },
  target: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
