import { expect, type App } from './app';
import { INBOX_URL } from './environment';

interface Mail {
  id: string;
  to: { address: string }[];
}

/** The address of the button in the first e-mail that the inbox holds for recipient. */
export async function readSignInLink(recipient: string): Promise<string> {
  const findMail = async () => {
    const mails: Mail[] = await (await fetch(`${INBOX_URL}/api/email`)).json();
    return mails.find(({ to }) => to[0]?.address === recipient);
  };
  await expect.poll(findMail).toBeDefined();
  const { text }: { text: string } = await (
    await fetch(`${INBOX_URL}/api/email/${(await findMail())?.id}`)
  ).json();
  const link = /http\S+\/open\/sign-in\S+/.exec(text)?.[0];
  if (!link) throw new Error(`The e-mail to ${recipient} has no sign-in link: ${text}`);
  return link;
}

/** Answers every step up to the summary. onStep runs when a step is filled in, before Continue. */
export async function answerOnboarding(app: App, onStep?: (step: string) => Promise<void>): Promise<void> {
  async function finishStep(step: string): Promise<void> {
    await app.expectText(`onboarding:steps.${step}.title`);
    await onStep?.(step);
    await app.pressButton('common:actions.continue');
  }

  await app.getControl('radio', 'common:focus.mass').click();
  await finishStep('focus');
  await finishStep('sessions');
  await finishStep('horizon');
  await app.expectText('onboarding:steps.weekdays.title');
  // With every day free, the plan starts today.
  for (const checkbox of await app.page.getByRole('checkbox').all()) await checkbox.click();
  await finishStep('weekdays');
  await app.getControl('checkbox', 'common:equipment.bar').click();
  await finishStep('equipment');
  await app.getControl('radio', 'onboarding:profile.sexes.m').click();
  await app.getControl('textbox', 'onboarding:profile.age').fill('30');
  await app.getControl('textbox', 'onboarding:profile.height').fill('180');
  await app.getControl('textbox', 'onboarding:profile.startWeight').fill('72,4');
  await app.getControl('textbox', 'onboarding:profile.targetWeight').fill('76');
  await finishStep('profile');
  await finishStep('level');
  await app.expectText('onboarding:steps.summary.title');
}
