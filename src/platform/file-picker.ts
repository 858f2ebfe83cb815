import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '@/services/file-storage';

import { prepareDestination } from './file-storage';

export const filePicker: FilePicker = {
  async pickFile(destination) {
    // Providers label JSON, XML and CSV inconsistently, so the importer validates the content.
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!pickedFile) return null;

    // On Android, `pickedFile.name` is an opaque document id. A copy into a directory is named
    // after the provider's display name.
    const stagingDirectory = new Directory(Paths.cache, 'picked-file');
    if (stagingDirectory.exists) stagingDirectory.delete();
    stagingDirectory.create();
    try {
      await pickedFile.copy(stagingDirectory);
      const [stagedFile] = stagingDirectory.list();
      if (!stagedFile) throw new Error(`Copying ${pickedFile.uri} created no file`);
      // `move` changes `stagedFile.name`.
      const displayName = stagedFile.name;
      await stagedFile.move(prepareDestination(destination));
      return { displayName };
    } finally {
      stagingDirectory.delete();
      // iOS returns a copy in the system's temporary directory. Android returns the original.
      if (Platform.OS === 'ios') pickedFile.delete();
    }
  },
};
