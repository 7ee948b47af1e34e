import { test } from '../playwright/fixtures.mjs';
import { savePageScreenshots } from '../playwright/screenshots.mjs';
import { visitSetupPages } from '../playwright/setupPages.mjs';

test('project set-up pages', ({ page, server }) =>
  visitSetupPages(page, server, savePageScreenshots));
