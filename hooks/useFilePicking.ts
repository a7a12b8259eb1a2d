import { useEffect, useRef } from 'react';
import type { FilePicker, PickedFile } from '@/services/device/FilePicker';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** The props of the button that opens a picker. */
export interface FilePicking {
  onPress: () => void;
  /** True until the picked files have been copied and received. */
  isBusy: boolean;
}

/** Copying takes seconds for photos or a directory. If the user leaves the screen meanwhile, the copies are deleted. */
export function useFilePicking(
  pickFiles: (filePicker: FilePicker) => Promise<PickedFile[]>,
  receiveFiles: (files: PickedFile[]) => Promise<void>,
): FilePicking {
  const { filePicker, temporaryFiles } = useServices();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  const [onPress, isBusy] = useAction(async () => {
    const files = await pickFiles(filePicker);
    await (isMountedRef.current ? receiveFiles(files) : temporaryFiles.discardFiles(files));
  });
  return { onPress, isBusy };
}
