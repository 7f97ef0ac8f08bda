import { expect } from '@playwright/test';

const ALWAYS_GRANTED = /(permission:\(\)=>Promise\.resolve\()['"]granted['"]/;

/** A browser has no push permission to withhold, so this changes what the app's local push service answers. */
export async function setPushPermission(page, permission) {
  await page.route('**/SignedInApp-*.js', async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    expect(ALWAYS_GRANTED.test(script), 'the local push service is in the script').toBe(true);
    await route.fulfill({ response, body: script.replace(ALWAYS_GRANTED, `$1'${permission}'`) });
  });
}
