import { newEmail } from '../../server/testing/client.js';
import { addPhoto, chooseCity, gone, reachLastStep, say, seen } from './steps.js';

const LONGEST_NAME = 'W'.repeat(30);
const LONGEST_MESSAGE = `${'W'.repeat(200)} ${'many words '.repeat(200)}`.slice(0, 2000);

/** Visits every screen and sheet, with the longest text that each can hold. */
export async function tourEveryScreen(server, page, inspect) {
  const awkward = {
    displayName: LONGEST_NAME,
    bio: 'W'.repeat(500),
    aceIdentities: ['requissexual', 'other'],
    aceOther: 'W'.repeat(60),
    romanticIdentities: ['recipromantic', 'other'],
    sexAttitudes: ['ambivalent'],
  };
  const [friend, admirer, liked] = await server.joinMany(3, awkward);
  await admirer.edit({ photoIds: [admirer.photo.id, (await admirer.upload()).body.id] });

  async function visit(name, go, landmark) {
    await go();
    await seen(landmark);
    await inspect(name);
  }
  const dismiss = () => page.press('Close').then(() => gone(page.getByRole('dialog')));

  const email = newEmail();
  await visit('Welcome', () => page.press('Send me a code'), page.words('Enter an email address'));
  await visit(
    'Code',
    () =>
      page
        .field('Email')
        .fill(email)
        .then(() => page.press('Send me a code')),
    page.field('Code'),
  );
  await page.field('Code').fill(server.codesFor(email)[0]);
  await page.press('Continue');
  await reachLastStep(page, LONGEST_NAME, (step) => inspect(`Step ${step}`));
  await addPhoto(page);
  await visit(
    'Step 5',
    () => page.field('Or search for your city').fill('Berlin'),
    page.row('Berlin').first(),
  );
  await chooseCity(page, 'Munich', 'Munich, Bavaria, Germany');
  await visit('Discover', () => page.press('Finish'), page.getByRole('article').first());
  await visit(
    'Filters',
    () => page.press('Filters').then(() => page.choice('Requissexual').click()),
    page.button('Apply'),
  );
  await dismiss();
  await visit('Chats, empty', () => page.tab('Chats').click(), page.heading('No matches yet'));

  const me = await server.signIn(email);
  await admirer.like(me);
  await me.like(liked);
  const matchId = await me.matchWith(friend);
  await (await friend.connect()).say(matchId, LONGEST_MESSAGE);
  await visit('Chats', () => seen(page.tab('Chats, 1 unread')), page.button('Say hi'));
  await visit(
    'Chat',
    () => page.press('Say hi').then(() => say(page, 'Hello')),
    page.words('· Sent'),
  );
  await visit('Chat menu', () => page.press('More options'), page.button('Unmatch'));
  await visit('Confirmation', () => page.press('Block'), page.button('Cancel'));
  await dismiss();
  await page.context().setOffline(true);
  await visit('Chat, offline', () => say(page, 'Later'), page.words('Sending…'));
  await page.context().setOffline(false);
  await page.press('Back');

  await visit('Likes', () => page.tab('Likes').click(), page.button(`Like back: ${LONGEST_NAME}`));
  await visit('Profile Detail', () => page.row(LONGEST_NAME).click(), page.button('Next photo'));
  await page.press('Back');
  await visit('Likes sent', () => page.tab('Sent').click(), page.row(LONGEST_NAME));
  await visit('Profile', () => page.tab('Profile').click(), page.button('Edit'));
  await visit('Incognito warning', () => page.getByRole('switch').click(), page.button('Turn on'));
  await page.press('Turn on');
  for (const [button, title] of [
    ['Preview', 'Ace identity'],
    ['Edit', 'Photos'],
    ['Settings', 'Delete account'],
  ]) {
    await visit(button, () => page.press(button), page.heading(title));
    await page.press('Back');
  }
  await visit(
    'Discover, incognito',
    () => page.tab('Discover').click(),
    page.words('Incognito: only'),
  );
}
