import { useEffect, useRef, useState } from 'react';
import { moveItem, type Move } from '@/components/reorder/slots';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/device/FilePicker';

export interface ImageList {
  images: PickedFile[];
  addImages(files: PickedFile[]): void;
  removeImage(image: PickedFile): void;
  moveImage(move: Move): void;
}

/** The images that are to become one PDF. It deletes their files when the screen closes. */
export function useImageList(): ImageList {
  const { temporaryFiles } = useServices();
  const [images, setImages] = useState<PickedFile[]>([]);
  const ownedFilesRef = useRef<PickedFile[]>([]);

  useEffect(() => {
    const ownedFiles = ownedFilesRef.current;
    return () => void temporaryFiles.discardFiles(ownedFiles);
  }, [temporaryFiles]);

  return {
    images,
    addImages(files) {
      ownedFilesRef.current.push(...files);
      setImages((current) => [...current, ...files]);
    },
    removeImage: (image) => setImages((current) => current.filter((other) => other !== image)),
    moveImage: (move) => setImages((current) => moveItem(current, move)),
  };
}
