import { test as baseTest, expect } from '@playwright/test';
import { createClient } from '../../dev/demo/client.mjs';
import { launchPhone, PHONE_VIEWPORT } from './phone.mjs';

export { expect };

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from its first parameter, even if there are none.
  // eslint-disable-next-line no-empty-pattern
  baseURL: ({}, provide) => provide(process.env.LODELINE_SERVER_URL),

  // The real server: its address, its settings for `runCommand`, and API clients of demo users.
  server: ({ baseURL }, provide) =>
    provide({
      url: baseURL,
      environment: JSON.parse(process.env.LODELINE_SERVER_ENVIRONMENT),
      createClient: (username) => createClient(baseURL, username),
    }),

  // Each call opens another phone, signed in and at a location if those are given.
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async ({ username, password, location } = {}) => {
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        deviceScaleFactor: 2,
        isMobile: true,
        hasTouch: true,
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));

      const phone = await launchPhone(context);
      if (username) await phone.signIn(username, password);
      if (location) await phone.chooseLocation(location);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
