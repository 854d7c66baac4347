import { http } from './api';

const TIMEOUT_MS = 60_000;

/** Fetches one of the server's images as a data URL, which can be kept for use offline. */
export async function downloadImage(path: string): Promise<string> {
  const { status, data } = await http.get<Blob>(path, { responseType: 'blob', timeout: TIMEOUT_MS });
  // A Wi-Fi login page also answers 200.
  if (status !== 200 || !data.type.startsWith('image/')) throw new Error('The reply is not an image.');
  const reader = new FileReader();
  await new Promise((resolve, reject) =>
    Object.assign(reader, { onload: resolve, onerror: reject }).readAsDataURL(data),
  );
  return String(reader.result);
}
