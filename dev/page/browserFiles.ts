import type { FilesPort, PickedFile } from '../../src/ports/files';

function toPickedFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    // File.text() would drop a byte-order mark, which the phone's reader keeps.
    text: async () =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(await file.arrayBuffer()),
  };
}

/** The browser's download and file chooser stand in for Android's pickers. */
export const browserFiles: FilesPort = {
  save: async (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      const finish = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? toPickedFile(file) : null);
      };
      Object.assign(input, { type: 'file', hidden: true, onchange: finish, oncancel: finish });
      document.body.append(input);
      input.click();
    }),
};
