import type { ShareOutcome } from './share';

/** Uses the browser's share sheet, or the clipboard where it has none. Rejects when it cannot. */
export async function shareText(title: string, text: string): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error: unknown) => {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) throw error;
  });
  return 'offered';
}
