import { mkdir } from 'node:fs/promises';
import type { Position } from '@detention/core';
import { chicago, JOLIET } from '@detention/core/testing';
import type { TestServer } from '@detention/server/testing';
import { expect, type Page } from '@playwright/test';

const PAGE_FILES = /^\/($|app\/|_expo\/|assets\/|favicon)/;

/** A driver's hands on the built app in one browser. */
export function driveApp(page: Page, server: TestServer) {
  const context = page.context();
  let hasSignal = true;
  let isRouted = false;

  const app = {
    page,
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    field: (label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    /** Screens underneath stay in the page, so only what shows counts. */
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first(),
    testId: (id: string) => page.getByTestId(id).filter({ visible: true }),
    tap: (name: string | RegExp) => app.button(name).click(),
    tab: (name: string) => page.getByRole('tab', { name }).click(),
    sees: (text: string | RegExp) => expect(app.text(text)).toBeVisible(),
    open: (path = '/') => page.goto(server.url + path),

    /** Stops the phone's and the server's clocks at an instant, or at a Chicago time such as "08:00". Timers still run. */
    async setTime(time: string | number) {
      const instant = typeof time === 'string' && time.length <= 8 ? chicago(time) : time;
      server.clock.set(instant);
      await page.clock.setFixedTime(new Date(instant));
    },

    async moveTo({ lat, lng }: Position = JOLIET, accuracy = 8) {
      await context.grantPermissions(['geolocation']);
      await context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
    },

    /** With no signal the API can't be reached, but the page still loads, as an installed app would. */
    async setSignal(isOn: boolean) {
      hasSignal = isOn;
      if (!isRouted) {
        isRouted = true;
        await context.route(
          (url) => url.protocol === 'http:' && !PAGE_FILES.test(url.pathname),
          (route) => (hasSignal ? route.continue() : route.abort('internetdisconnected')),
        );
      }
      if (isOn) for (const isOffline of [true, false]) await context.setOffline(isOffline);
    },

    async signIn({ email, password }: { email: string; password: string }) {
      await app.open();
      await app.field('Email').fill(email);
      await app.field('Password').fill(password);
      // The app asks for the directory once the account is restored, so a test can then cut the signal or move the clock.
      const restored = page.waitForResponse(/\/facilities\?since=/, { timeout: 60_000 });
      await app.tap('Sign in');
      await restored;
      await expect(page.getByRole('tab', { name: 'Log Stop' })).toBeVisible();
    },

    /** Taps a stamp button at a Chicago time, and waits for its position. */
    async stamp(label: 'Arrived' | 'Dock In' | 'Completed' | 'Departed', time: string) {
      await app.setTime(time);
      await app.tap(label);
      await expect(app.button(new RegExp(`^${label} (?!.*Time saved)`))).toBeAttached();
    },

    async chooseFiles(button: string, files: { name: string; mimeType: string; buffer: Buffer }[]) {
      const choosing = page.waitForEvent('filechooser');
      await app.tap(button);
      await (await choosing).setFiles(files);
    },

    /** Saves a picture, for looking at, when SHOTS names a folder. */
    async shot(name: string) {
      const folder = process.env.SHOTS;
      if (!folder) return;
      await mkdir(folder, { recursive: true });
      await page.screenshot({ path: `${folder}/${name}.png` });
    },
  };
  return app;
}

export type App = ReturnType<typeof driveApp>;
