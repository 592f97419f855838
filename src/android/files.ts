import type * as FileSystem from 'expo-file-system';
import type { NativeModules } from '../../modules/launcher/nativeModules';
import type { FilesPort } from '../ports/files';

export function createFiles(
  pickers: NativeModules['LauncherFiles'],
  loadFileSystem: () => Promise<typeof FileSystem>,
): FilesPort {
  return {
    async save(fileName, text) {
      const { File, FileMode } = await loadFileSystem();
      const uri = await pickers.createDocument('application/json', fileName);
      if (!uri) return false;
      const file = new File(uri);
      // Writing over a longer document would leave its end in place.
      if (file.size > 0) file.open(FileMode.Truncate).close();
      file.write(text);
      return true;
    },

    async pick() {
      const { File } = await loadFileSystem();
      // Any type: mail and chat apps often hand JSON on as plain text or bytes.
      const uri = await pickers.openDocument('*/*');
      if (!uri) return null;
      const file = new File(uri);
      return { sizeBytes: file.size, text: () => file.text() };
    },
  };
}
