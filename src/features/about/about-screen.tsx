import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { GlassIllustration } from '@/components/glass-illustration';
import { TopBar } from '@/components/headers';
import { Screen, ScreenScrollView } from '@/components/screen';
import { Text } from '@/components/text';
import { useServices } from '@/services/services-context';

const TOPICS = [
  {
    title: 'Your log is yours',
    text: 'There is no account and no server, and nothing is collected. Your batches leave this phone only when you share, export or back them up.',
  },
  {
    title: 'How the numbers work',
    text: 'ABV is (OG − FG) × 131.25. Attenuation is the share of the original gravity that fermented. Efficiency compares that with what your yeast should reach. They are estimates.',
  },
  {
    title: 'Credits',
    text: 'Style names and ranges come from the Beer Judge Certification Program’s 2021 beer and 2015 mead and cider guidelines. The BJCP does not endorse this app. Titles are set in Fraunces (SIL Open Font License). Icons are from Lucide (ISC licence).',
  },
];

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices().system;
  return (
    <Screen>
      <TopBar title="About" />
      <ScreenScrollView tabIndex={0}>
        <EmptyState
          illustration={<GlassIllustration />}
          title="Homebrew Batch Tracker"
          message={`Version ${appVersion}`}
        />
        {TOPICS.map(({ title, text }) => (
          <Card key={title}>
            <Text variant="cardTitle" role="heading">
              {title}
            </Text>
            <Text variant="secondary" color="textMuted">
              {text}
            </Text>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
