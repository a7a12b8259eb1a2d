import type { DocumentVersion, LibraryDocument } from '@/domain/document';
import { getVersionId, type LibraryFiles, type VersionFile } from './LibraryFiles';

export interface LibraryContents {
  documents: LibraryDocument[];
  /** Documents whose file is gone. */
  missingIds: string[];
}

/** Until the file has been inspected it counts as encrypted, so that no thumbnail of it is stored. */
async function rebuildVersion(files: LibraryFiles, { fileName }: VersionFile): Promise<DocumentVersion> {
  const info = await files.getFileInfo(fileName);
  return {
    fileName,
    sizeBytes: info?.sizeBytes ?? 0,
    pageCount: 0,
    isEncrypted: true,
    requiresPassword: false,
    hasDigitalSignature: false,
    modifiedAt: new Date(info?.modifiedAtMs ?? Date.now()).toISOString(),
    signatureApplications: [],
  };
}

async function rebuildDocument(files: LibraryFiles, versionFiles: VersionFile[]): Promise<LibraryDocument> {
  const [newest, previous] = versionFiles.sort((first, second) => (first.versionId < second.versionId ? 1 : -1));
  const version = await rebuildVersion(files, newest);
  return {
    ...version,
    id: newest.documentId,
    name: newest.name,
    createdAt: version.modifiedAt,
    source: 'import',
    previousVersion: previous ? await rebuildVersion(files, previous) : null,
  };
}

/**
 * Brings the index's `records` and the directory into agreement after any interruption. Files are matched by version
 * ID, because a file system may list a name in another Unicode normalization.
 */
export async function reconcileLibrary(records: LibraryDocument[], files: LibraryFiles): Promise<LibraryContents> {
  const filesByDocumentId = new Map<string, VersionFile[]>();
  for (const file of await files.listFiles()) {
    filesByDocumentId.set(file.documentId, [...(filesByDocumentId.get(file.documentId) ?? []), file]);
  }

  const contents: LibraryContents = { documents: [], missingIds: [] };
  for (const record of records) {
    const versionFiles = filesByDocumentId.get(record.id) ?? [];
    const [currentFile, previousFile] = [record, record.previousVersion].map((version) =>
      versionFiles.find((file) => version && file.versionId === getVersionId(version.fileName)),
    );
    if (!currentFile && versionFiles.length > 0) continue;
    filesByDocumentId.delete(record.id);
    contents.documents.push(previousFile ? record : { ...record, previousVersion: null });
    if (!currentFile) contents.missingIds.push(record.id);
    // These are from a save that was killed before it updated the index, or before it deleted the old version.
    const unreferencedFiles = versionFiles.filter((file) => file !== currentFile && file !== previousFile);
    await Promise.allSettled(unreferencedFiles.map((file) => files.deleteFile(file.fileName)));
  }
  for (const versionFiles of filesByDocumentId.values()) {
    contents.documents.push(await rebuildDocument(files, versionFiles));
  }
  return contents;
}
