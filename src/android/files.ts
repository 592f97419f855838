import type * as FileSystem from 'expo-file-system';
import type { FilesPort } from '../ports/files';
import { codeOf } from './errors';

export function createFiles(loadFileSystem: () => Promise<typeof FileSystem>): FilesPort {
  return {
    async save(fileName, text) {
      const { Directory } = await loadFileSystem();
      try {
        const folder = await Directory.pickDirectoryAsync();
        folder.createFile(fileName, 'application/json').write(text);
        return true;
      } catch (error) {
        if (codeOf(error) === 'ERR_PICKER_CANCELLED') return false;
        throw error;
      }
    },

    async pick() {
      const { File } = await loadFileSystem();
      // Any type: mail and chat apps often hand JSON on as plain text or bytes.
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return file && { sizeBytes: file.size, text: () => file.text() };
    },
  };
}
