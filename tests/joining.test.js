import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BERLIN, newEmail } from '../server/testing/client.js';
import { heicBytes, sidewaysJpegWithGps } from '../server/testing/pictures.js';
import { latestBirthDate } from '../src/utils/rules/age.js';
import {
  addPhoto,
  becomes,
  chooseCity,
  enterBirthDate,
  gone,
  picturesLoad,
  reachLastStep,
  seen,
  signIn,
} from './support/steps.js';
import { startSuite } from './support/suite.js';

const { server, open } = await startSuite();

const IN_BERLIN = {
  permissions: ['geolocation'],
  geolocation: { latitude: 52.5163123, longitude: 13.3777456 },
};

test('check 1: a newcomer signs in, finishes onboarding, and sees their data', async () => {
  const page = await open(IN_BERLIN);
  const sent = [];
  page.on('request', (request) => sent.push(request.postDataBuffer()?.toString() ?? ''));
  await signIn(page, server, newEmail());
  await reachLastStep(page, 'Robin');
  assert.ok(await page.button('Finish').isDisabled());
  await addPhoto(page, await sidewaysJpegWithGps());
  await page.press('Use my location');
  await page.press('Finish');

  await seen(page.heading('No one matches your filters yet'));
  await page.tab('Profile').click();
  await seen(page.getByRole('heading', { name: /^Robin, \d\d$/ }));
  for (const chip of [
    'Ace identity: Demisexual',
    'Romantic identity: Aroflux',
    'Attitude to sex: Sex-averse',
  ]) {
    await seen(page.getByRole('group', { name: chip }));
  }
  await picturesLoad(page.getByRole('main'));
  assert.match(sent.join(), /"lat":52\.5/);
  assert.doesNotMatch(sent.join(), /52\.5163|13\.3777/);

  await page.reload();
  await seen(page.heading('Profile'));
  assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), ['account']);
});

test('a mistyped email or code is explained beside its field, and kept', async () => {
  const page = await open();
  await page.field('Email').fill('sam at example');
  await page.press('Send me a code');
  await seen(page.words('Enter an email address'));
  await page.field('Email').fill(' Sam@Example.com ');
  await page.keyboard.press('Enter');

  await page.field('Code').fill('12345');
  await page.press('Continue');
  await seen(page.words('Enter the 6 digits'));
  await page
    .field('Code')
    .fill(server.codesFor('sam@example.com')[0] === '000000' ? '000001' : '000000');
  await page.press('Continue');
  await seen(page.words('That code is wrong'));
  await page.press('Back');
  assert.match(await page.field('Email').inputValue(), /Sam@Example.com/);
});

test('check 2: someone aged 17 cannot go on', async () => {
  const page = await open({ member: await server.signIn() });
  await page.field('Display name').fill('Kit');
  await enterBirthDate(page, latestBirthDate(17, new Date()));
  await seen(page.words('You must be 18 or older.'));
  assert.ok(await page.button('Next').isDisabled());

  await page.goto('/app/join/5');
  await seen(page.heading('Step 1 of 5'));
  await enterBirthDate(page, '1990-02-30');
  await seen(page.words('Enter a real date'));
  await enterBirthDate(page, latestBirthDate(18, new Date()));
  assert.ok(await page.button('Next').isEnabled());
});

test('check 12: with location denied, a chosen city gives distance bands', async () => {
  await server.join({ displayName: 'Near', location: { city: 'Munich' } });
  await server.join({ displayName: 'Far', location: BERLIN });
  const page = await open({ member: await server.signIn(), permissions: [] });
  await reachLastStep(page, 'Robin');
  await addPhoto(page);
  await page.press('Use my location');
  await seen(page.words('Enter your city instead.'));
  await page.field('Or search for your city').fill('münchen');
  const munich = page.button('Munich, Bavaria, Germany');
  const isAboveFooter = async () =>
    (await munich.boundingBox()).y + 100 < (await page.button('Finish').boundingBox()).y;
  await becomes(isAboveFooter, true);
  await munich.click();
  await page.press('Finish');
  await seen(page.card('Near').getByText('Under 5 km'));
  await seen(page.card('Far').getByText('50+ km'));
});

test('going back, reloading or a failed request loses nothing entered', async () => {
  const member = await server.signIn();
  const page = await open({ member });
  await reachLastStep(page, 'Robin');
  await addPhoto(page);
  await seen(page.getByRole('img', { name: 'Photo 1' }));
  await chooseCity(page, 'Reykjavik', 'Reykjavík, Capital Region, Iceland');
  await page.getByRole('switch', { name: /^Incognito/ }).click();

  await page.goBack();
  await becomes(() => page.choice('Aroflux').isChecked(), true);
  await page.reload();
  for (const step of [4, 3, 2]) {
    await seen(page.heading(`Step ${step} of 5`));
    await page.press('Back');
  }
  assert.equal(await page.field('Display name').inputValue(), 'Robin');
  for (let step = 1; step < 5; step++) await page.press('Next');

  await page.route('**/profile', (route) => route.abort(), { times: 1 });
  await page.press('Finish');
  await seen(page.words('We could not reach the server.'));
  await page.press('Finish');
  await seen(page.words('Incognito: only people you like can see you.'));
  const { profile } = await member.get('/me');
  assert.deepEqual(
    [
      profile.displayName,
      profile.birthDate,
      profile.intent,
      profile.sexAttitudes,
      profile.photos.length,
      profile.incognito,
    ],
    ['Robin', '1998-03-07', 'friendship', ['averse'], 1, true],
  );
});

test('a HEIC file named .jpg is refused by name, beside the photos', async () => {
  const page = await open({ member: await server.signIn() });
  await reachLastStep(page, 'Robin');
  await addPhoto(page, heicBytes);
  const refusal = page.getByRole('group', { name: 'Photos' }).getByText(/HEIC/);
  await seen(refusal);
  await addPhoto(page);
  await gone(refusal);
  await seen(page.getByRole('img', { name: 'Photo 1' }));
});

test('joining works by keyboard alone', async () => {
  const page = await open({ member: await server.signIn() });
  async function tabTo(locator) {
    await seen(locator);
    for (
      let presses = 0;
      !(await locator.evaluate((node) => node === document.activeElement));
      presses++
    ) {
      assert.ok(presses < 25, 'The control was never reached.');
      await page.keyboard.press('Tab');
    }
  }
  await tabTo(page.field('Display name'));
  await page.keyboard.type('Robin');
  for (const part of ['7', '3', '1998'])
    await page.keyboard.press('Tab').then(() => page.keyboard.type(part));
  for (const [control, key] of [
    [page.button('Next'), 'Enter'],
    [page.choice('Friendship'), 'Space'],
    [page.button('Next'), 'Space'],
    [page.choice('Graysexual'), 'Space'],
  ]) {
    await tabTo(control);
    await page.keyboard.press(key);
  }
  assert.ok(await page.choice('Graysexual').isChecked());
});
