import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useMemo } from 'react';

import { BatchRoute } from '@/components/batch-route';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { useSettings } from '@/store/hooks';
import { createTheme } from '@/theme/theme';
import { ThemeContext } from '@/theme/use-theme';

import { PhotoViewer } from './photo-viewer';

function NoPhotos(): ReactNode {
  return (
    <Screen>
      <EmptyState icon={Images} title="No photos" message="Add one from the batch’s page.">
        <Button label="Close" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

/** Dark in both themes, so that the background does not compete with the photo. */
export function PhotoScreen(): ReactNode {
  const { batchId, photoId } = useLocalSearchParams<{ batchId?: string; photoId?: string }>();
  const { accent } = useSettings();
  const darkTheme = useMemo(() => createTheme('dark', accent), [accent]);
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <BatchRoute batchId={batchId}>
        {(batch) =>
          batch.photos.length > 0 ? (
            <PhotoViewer batch={batch} initialPhotoId={photoId} />
          ) : (
            <NoPhotos />
          )
        }
      </BatchRoute>
    </ThemeContext>
  );
}
