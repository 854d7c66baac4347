import { Directory, File, Paths } from 'expo-file-system';

const ROOT = 'files';

/** Text too large for AsyncStorage, under paths such as `user/attempt/paper`. Any call may reject. */
export const files = {
  async read(path: string): Promise<string | null> {
    const file = new File(Paths.document, ROOT, path);
    return file.exists ? file.text() : null;
  },
  async write(path: string, text: string): Promise<void> {
    const file = new File(Paths.document, ROOT, path);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(text);
    } catch (error) {
      // Half an image would be read back as a whole one, and never fetched again.
      file.delete();
      throw error;
    }
  },
  async removeFolder(path: string): Promise<void> {
    const folder = new Directory(Paths.document, ROOT, path);
    if (folder.exists) folder.delete();
  },
};
