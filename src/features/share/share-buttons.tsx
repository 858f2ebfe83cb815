import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ScreenFooter } from '@/components/screen';
import { useAction } from '@/components/use-action';
import type { Photo } from '@/domain/batch';
import { formatCount } from '@/domain/format-figures';
import { useStore } from '@/store/hooks';
import { shareText } from '@/store/share-actions';
import { spacing } from '@/theme/theme';

interface ShareButtonsProps {
  text: string;
  photos: readonly Photo[];
}

/** The sheet stays open afterwards: some apps take only the photos, and the text must be pasted. */
export function ShareButtons({ text, photos }: ShareButtonsProps): ReactNode {
  const store = useStore();
  const runAction = useAction();
  const [isSharing, setIsSharing] = useState(false);
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  async function openShareSheet(): Promise<void> {
    setIsSharing(true);
    try {
      const result = await shareText(store, text, photos);
      setMissingPhotoCount(result.missingPhotoCount);
    } finally {
      setIsSharing(false);
    }
  }

  async function copyText(): Promise<void> {
    await store.services.sharing.copyText(text);
    store.services.toasts.showSuccess('Text copied');
  }

  return (
    <ScreenFooter>
      <View style={styles.content}>
        {missingPhotoCount > 0 ? (
          <Notice tone="warning">
            {`Left out ${formatCount(missingPhotoCount, 'missing photo')}.`}
          </Notice>
        ) : null}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={Copy}
            label="Copy text"
            onPress={() => runAction(copyText, 'Couldn’t copy the text')}
            style={styles.button}
          />
          <Button
            icon={Share}
            label="Share"
            isBusy={isSharing}
            onPress={() => runAction(openShareSheet, 'Couldn’t share')}
            style={styles.button}
          />
        </View>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
