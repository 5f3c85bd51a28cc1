import { File, Paths } from 'expo-file-system';

/** Copies a temporary file to a path of the app's own storage. */
export async function keepFile({ uri }, path) {
  const target = new File(Paths.document, path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(target, { overwrite: true });
}
