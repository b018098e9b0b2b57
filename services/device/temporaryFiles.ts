import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';

// The cache directories in which Expo's modules put their results.
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Only this app writes to its cache, so a file there is never one of the user's originals. */
export function isCacheUri(uri: string): boolean {
  // `join` resolves `..` segments.
  return Paths.join(uri).startsWith(Paths.join(Paths.cache, '/'));
}

export function getTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  // The system may empty the cache at any time.
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Returns the new URI of the file. */
export async function moveToTemporary(sourceUri: string, fileName: string): Promise<string> {
  const destination = getTemporaryFile(fileName);
  await new File(sourceUri).move(destination, { overwrite: true });
  return destination.uri;
}

export function deleteTemporaryFiles(): void {
  for (const directoryName of [TEMPORARY_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
  // The iOS share extension leaves copies in the App Group, beside the system's hidden files.
  Object.values(Paths.appleSharedContainers)
    .flatMap((container) => container.list())
    .filter((entry) => entry instanceof File && !entry.name.startsWith('.'))
    .forEach(deleteIfExists);
}
