import { signInToBackOffice } from '../playwright/backOffice.mjs';
import { test } from '../playwright/fixtures.mjs';
import { postRejectedLoadOut, visitRecordPages } from '../playwright/records.mjs';
import { savePageScreenshots } from '../playwright/screenshots.mjs';

test('record pages', async ({ page, server }) => {
  await postRejectedLoadOut(server, 'TL-35001');
  await signInToBackOffice(page, 'j.tremblay@canal');
  await visitRecordPages(page, savePageScreenshots);
});
