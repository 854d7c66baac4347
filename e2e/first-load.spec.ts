import { expect, test } from './support';

const MOST_BYTES = 1_000_000;

// The service worker copies the whole app in the background, which nobody waits for.
test.use({ serviceWorkers: 'block' });

test('the first load of the web app is under 1 MB as sent', async ({ page }) => {
  const sizes: Promise<number>[] = [];
  page.on('request', (request) =>
    sizes.push(request.sizes().then((sent) => sent.responseHeadersSize + sent.responseBodySize)),
  );
  await page.goto('/app/');
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await page.waitForLoadState('networkidle');
  const bytes = (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0);
  console.log(`First load: ${Math.round(bytes / 1000)} KB in ${sizes.length} requests`);
  // React alone is larger than this, so a lower figure would mean that the count missed something.
  expect(bytes).toBeGreaterThan(50_000);
  expect(bytes).toBeLessThan(MOST_BYTES);
});
