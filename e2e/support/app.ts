import type { Locale } from '@aplomb/core';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { Pool } from 'pg';
import { en } from '@/i18n/locales/en';
import { fr } from '@/i18n/locales/fr';
import type { Outcomes } from '../../dev/fakes/outcomes';
import { seedAccount, type SeededAccount } from '../../dev/seed/seed-account';
import type { AccountKind } from '../../dev/seed/test-logins';
import { API_URL, DATABASE_URL } from './environment';
import { applyFontScale } from './font-scale';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../screenshots/output');
const ANIMATION_DURATION_MS = 1000;

export function createEmail(): string {
  return `trainee+${randomUUID().slice(0, 8)}@example.com`;
}

/** Drives the app in the language of the Playwright project. */
export class App {
  /** The app's text, for example t('common:actions.retry'). */
  readonly t: (key: string, values?: Record<string, unknown>) => string;

  constructor(
    readonly page: Page,
    readonly locale: Locale,
  ) {
    const i18n = createInstance();
    void i18n.init({
      resources: { en, fr },
      lng: locale,
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    this.t = (key, values) => i18n.t(key, { ...values, defaultValue: key });
  }

  /** Stores items before the app's next launch. An item is set once, so the app may change it afterwards. */
  private async presetStorage(items: Record<string, unknown>): Promise<void> {
    await this.page.addInitScript(
      ([marker, entries]) => {
        if (localStorage.getItem(marker)) return;
        localStorage.setItem(marker, 'applied');
        for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
      },
      [randomUUID(), Object.entries(items)] as const,
    );
  }

  /** Takes effect at the next launch. */
  setOutcomes(outcomes: Partial<Outcomes>): Promise<void> {
    return this.presetStorage({ 'dev-outcomes': { state: outcomes, version: 0 } });
  }

  /** Seeds a new account, launches the app signed in to it, and waits for the restore. */
  async signIn(
    kind: AccountKind,
    options: { historyWeeks?: number; prepare?: (account: SeededAccount) => Promise<unknown> } = {},
  ): Promise<SeededAccount> {
    const account = await seedAccount({
      apiUrl: API_URL,
      email: createEmail(),
      locale: this.locale,
      kind,
      historyWeeks: options.historyWeeks,
    });
    await options.prepare?.(account);
    await this.presetStorage({
      'dev.credentials': { token: account.token, user: account.user },
      'device-settings': { state: { notifPermission: 'granted' }, version: 0 },
    });
    await this.page.goto('/');
    // Onboarding opens on a radio group.
    await expect(this.page.getByRole('tablist').or(this.page.getByRole('radiogroup'))).toBeVisible();
    return account;
  }

  /** The visible control whose label starts with the text of key. */
  getControl(role: Parameters<Page['getByRole']>[0], key: string, values?: Record<string, unknown>): Locator {
    const label = this.t(key, values)
      .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
      .replace(/\s/g, '\\s');
    return this.page
      .getByRole(role, { name: new RegExp(`^${label}(,|$)`) })
      .filter({ visible: true })
      .last();
  }

  pressButton(key: string, values?: Record<string, unknown>): Promise<void> {
    return this.getControl('button', key, values).click();
  }

  openTab(name: 'home' | 'plan' | 'progress' | 'nutrition'): Promise<void> {
    return this.getControl('tab', `common:tabs.${name}`).click();
  }

  async expectText(key: string, values?: Record<string, unknown>): Promise<void> {
    await expect(this.page.getByText(this.t(key, values)).filter({ visible: true }).first()).toBeVisible();
  }

  /** Writes screenshots/output/LOCALE/NAME.png. With isFull, the window grows to show all scrolled content. */
  async capture(name: string, { isFull = false } = {}): Promise<void> {
    const viewport = this.page.viewportSize();
    await this.page.waitForTimeout(ANIMATION_DURATION_MS / 2);
    await applyFontScale(this.page);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS / 2);
    if (isFull && viewport) {
      const overflow = await this.page.evaluate(() =>
        Math.max(
          0,
          ...[...document.querySelectorAll('div')]
            .filter(
              (element) =>
                getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
            )
            .map((element) => element.scrollHeight - element.clientHeight),
        ),
      );
      await this.page.setViewportSize({ ...viewport, height: viewport.height + Math.min(overflow, 2400) });
      await this.page.waitForTimeout(ANIMATION_DURATION_MS / 2);
    }
    // Again, for the text that has mounted since.
    await applyFontScale(this.page);
    await this.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, this.locale, `${name}.png`) });
    if (isFull && viewport) await this.page.setViewportSize(viewport);
  }
}

export const test = base.extend<{ app: App; database: Pool }>({
  app: async ({ page, locale }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript(() => localStorage.setItem('dev.panel', 'hidden'));
    // Metro's client reloads the page when its socket closes, as it does when a test goes offline.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await provide(new App(page, locale?.startsWith('fr') ? 'fr' : 'en'));
    expect(uncaughtErrors).toEqual([]);
  },
  database: async ({}, provide) => {
    const pool = new Pool({ connectionString: DATABASE_URL });
    await provide(pool);
    await pool.end();
  },
});

export { expect };
