import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type ShareOutcome = 'offered' | 'copied';

/** Opens the system's share sheet, which takes only files. Rejects when it cannot. */
export async function shareText(title: string, text: string): Promise<ShareOutcome> {
  const file = new File(Paths.cache, `${title}.txt`);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { dialogTitle: title, mimeType: 'text/plain', UTI: 'public.plain-text' });
  return 'offered';
}
