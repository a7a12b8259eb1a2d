import { CONVERTIBLE_EXTENSIONS } from '@/domain/convert/formats';
import { assertDirectoryHasFiles, type FilePicker } from '@/services/device/FilePicker';
import type { FileStore } from '@/services/device/FileStore';
import { copyDomFiles } from './domFiles';

const ACCEPTED_TYPES = {
  pdf: '.pdf',
  convertible: ['pdf', ...CONVERTIBLE_EXTENSIONS].map((extension) => `.${extension}`).join(),
  any: '',
};
const PHOTO_TYPES = 'image/jpeg,image/png,image/webp,image/tiff';

function showFileDialog(attributes: {
  accept?: string;
  multiple?: boolean;
  webkitdirectory?: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...attributes });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** A directory dialog lists every descendant, each with a path that starts at the directory's name. */
function isVisibleChild(file: File): boolean {
  return file.webkitRelativePath.split('/').length === 2 && !file.name.startsWith('.');
}

/** The system's file dialogs, through a file input. */
export function createDomFilePicker(fileStore: FileStore): FilePicker {
  return {
    pickFiles: async (types, { allowsMultiple }) =>
      copyDomFiles(fileStore, await showFileDialog({ accept: ACCEPTED_TYPES[types], multiple: allowsMultiple })),
    pickPhotos: async ({ allowsMultiple }) =>
      copyDomFiles(fileStore, await showFileDialog({ accept: PHOTO_TYPES, multiple: allowsMultiple })),
    pickDirectoryFiles: async () => {
      const descendants = await showFileDialog({ webkitdirectory: true });
      // A directory with no descendant at all gives the same result as a cancelled dialog.
      if (descendants.length === 0) return [];
      const files = descendants.filter(isVisibleChild);
      assertDirectoryHasFiles(files.length);
      return copyDomFiles(fileStore, files);
    },
  };
}
