import { Directory, File, Paths } from 'expo-file-system';
import type { DraftPhoto } from './photoTypes';

// Not in the cache, which the system may clear. No URI is stored, since iOS moves the app's files on update.
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export async function readDraftPhoto(draftName: string): Promise<DraftPhoto | null> {
  const directory = new Directory(getRootDirectory(), draftName);
  const [file] = directory.exists ? directory.list() : [];
  return file instanceof File ? { uri: file.uri, file } : null;
}

/** Replaces the draft's photo. The file keeps its unique name, so an image cache cannot show the old one. */
export async function saveDraftPhoto(draftName: string, temporaryUri: string): Promise<void> {
  const directory = new Directory(getRootDirectory(), draftName);
  deleteDirectory(directory);
  directory.create({ intermediates: true });
  await new File(temporaryUri).move(directory);
}

export async function deleteDraftPhoto(draftName: string): Promise<void> {
  deleteDirectory(new Directory(getRootDirectory(), draftName));
}

export async function deleteAllDraftPhotos(): Promise<void> {
  deleteDirectory(getRootDirectory());
}
