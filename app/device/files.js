// The app's own files. Paths are relative, because iOS moves the app's folder at each update.
import { Directory, File, Paths } from 'expo-file-system';

const fileAt = (path) => new File(Paths.document, path);

/** Writes beside the target and then moves, so that a kill never leaves half a file. */
export async function writeFile(path, bytes) {
  const partial = fileAt(`${path}.partial`);
  partial.create({ intermediates: true, overwrite: true });
  partial.write(bytes);
  await partial.move(fileAt(path), { overwrite: true });
}

export const readFile = (path) => fileAt(path).bytes();

export async function deleteFile(path) {
  const file = fileAt(path);
  if (file.exists) file.delete();
}

/** The paths of the files in a folder. */
export async function listFiles(folder) {
  const directory = new Directory(Paths.document, folder);
  return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
}

/** An address that an image view can show, or null when the file is gone. */
export async function fileUri(path) {
  const file = fileAt(path);
  return file.exists ? file.uri : null;
}

/** The bytes behind an address that a picker or the image manipulator returned. */
export const readUri = (uri) => new File(uri).bytes();
