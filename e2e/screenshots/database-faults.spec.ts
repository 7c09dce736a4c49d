import type { Page } from '@playwright/test';
import { test, type App } from '../support/app';

/** From now on, each SQLite query fails or never answers. expo-sqlite runs in a worker in the browser. */
function injectQueryFault(page: Page, fault: 'error' | 'loading'): Promise<void> {
  return page.evaluate((faultName) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.type !== 'prepare' || !message.data.source.startsWith('select'))
        postMessage.call(this, message);
      else if (faultName === 'error')
        postMessage.call(this, { ...message, data: { ...message.data, source: 'invalid' } });
    };
  }, fault);
}

async function captureScreens(app: App, suffix: string): Promise<void> {
  for (const tab of ['progress', 'nutrition', 'plan'] as const) {
    await app.openTab(tab);
    await app.capture(`${tab}-${suffix}`);
  }
  await app.openTab('home');
  await app.page.getByRole('button', { name: /XP/ }).filter({ visible: true }).first().click();
  await app.capture(`achievements-${suffix}`);
  await app.pressButton('common:actions.back');
  await app.pressButton('home:seeSession');
  await app.capture(`plan-day-${suffix}`);
  await app.pressButton('common:actions.back');
  await app.pressButton('home:training.action');
  await app.capture(`home-start-${suffix}`);
}

for (const fault of ['error', 'loading'] as const) {
  test(`screens in their ${fault} state`, async ({ app, page }) => {
    await app.signIn('paid', { historyWeeks: 2 });
    await app.expectText('home:training.action');
    await app.expectText('projection:title');
    await injectQueryFault(page, fault);
    await captureScreens(app, fault);
  });
}
