import { fromEvent, type FileWithPath } from 'file-selector';
import type { FileStore } from '@/services/device/FileStore';
import type { IncomingFiles } from '@/services/device/IncomingFiles';
import { TemporaryFiles } from '@/services/TemporaryFiles';
import { copyDomFiles } from './domFiles';
import { EVENTS_PATH } from './hostApi';
import { bindHostMethod } from './hostClient';

/** A dropped file's path is `./NAME`, and that of a file directly inside a dropped directory is `/DIRECTORY/NAME`. */
function isVisibleTopLevelFile({ name, path = '' }: FileWithPath): boolean {
  return path.split('/').length <= 3 && !name.startsWith('.');
}

/** Files that are dropped on the window or named on the command line. */
export function createDesktopIncomingFiles(fileStore: FileStore): IncomingFiles {
  const takeLaunchFiles = bindHostMethod('takeLaunchFiles');
  let hostEvents: EventSource | undefined;
  return {
    acceptsDrops: true,
    subscribe(listener) {
      const handleDrop = (event: DragEvent): void => {
        const items = [...(event.dataTransfer?.items ?? [])].filter((item) => item.kind === 'file');
        if (items.length === 0) return;
        event.preventDefault();
        const isDirectory = items.some((item) => item.webkitGetAsEntry()?.isDirectory);
        const files = fromEvent(event) as Promise<FileWithPath[]>;
        listener(
          files.then((list) => copyDomFiles(fileStore, list.filter(isVisibleTopLevelFile))),
          { isDirectory },
        );
      };
      // The host exits when this stream closes, so it stays open after an unsubscription.
      hostEvents ??= new EventSource(EVENTS_PATH);
      hostEvents.onmessage = () => listener(takeLaunchFiles(new TemporaryFiles(fileStore).createDirectoryUri()));
      window.addEventListener('drop', handleDrop);
      return () => window.removeEventListener('drop', handleDrop);
    },
  };
}
