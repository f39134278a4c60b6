import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPhoto, becomes, chooseCity, gone, seen } from './support/steps.js';
import { startSuite } from './support/suite.js';

const { server, open } = await startSuite();

async function openEditor(fields) {
  const member = await server.join(fields);
  const page = await open({ member, path: '/app/profile' });
  await page.press('Edit');
  await seen(page.field('Bio'));
  return { page, member, saved: async () => (await member.get('/me')).profile };
}

test('edits are saved, and Preview shows what Profile Detail shows', async () => {
  const { page, member, saved } = await openEditor();
  const bio = `${'word '.repeat(99)}last🍰`;
  await page.field('Bio').fill(`${bio}!`);
  await seen(page.words('Use at most 500 characters.'));
  assert.ok(await page.button('Save').isDisabled());
  await page.field('Bio').fill(bio);
  await seen(page.words('500 of 500 characters'));
  await page.field('Display name').fill('Zoë');
  await page.choice('Other ace identity').click();
  await page.field('In your own words').fill('Cupiosexual');
  await chooseCity(page, 'lodz', 'Łódź, Łódź Voivodeship, Poland');
  await member.edit({ incognito: true });
  await page.press('Save');

  await seen(page.getByRole('heading', { name: /^Zoë, / }));
  const profile = await saved();
  assert.deepEqual(
    [profile.bio, profile.aceOther, profile.location.source, profile.incognito],
    [bio, 'Cupiosexual', 'city', true],
  );

  await member.edit({ incognito: false });
  await page.press('Preview');
  const otherPage = await open({ member: await server.join(), path: `/app/people/${member.id}` });
  const shown = async (where) => {
    await seen(where.words('In their own words.'));
    return (await where.getByRole('group', { name: 'Photos' }).locator('..').innerText()).replace(
      '50+ km · ',
      '',
    );
  };
  assert.equal(await shown(page), await shown(otherPage));
  assert.equal(await page.getByRole('button', { name: /Like|Not for me|More/ }).count(), 0);
});

test('a failed upload shows a retry badge and holds back Save; the last photo cannot go', async () => {
  const { page, member, saved } = await openEditor();
  assert.equal(await page.button('Remove photo 1').count(), 0);
  let fail;
  await page.route(
    '**/photos',
    (route) => new Promise((resolve) => (fail = resolve)).then(() => route.abort()),
    { times: 1 },
  );
  await addPhoto(page, undefined, 'camera');
  await seen(page.getByRole('progressbar', { name: 'Uploading photo 2' }));
  await becomes(() => typeof fail, 'function');
  fail();
  await seen(page.button('Retry photo 2'));
  await gone(page.words('You are offline.'));
  assert.ok(await page.button('Save').isDisabled());

  await page.press('Retry photo 2');
  await page.press('Remove photo 1');
  await page.press('Save');
  await seen(page.heading('Profile'));
  const { photos } = await saved();
  assert.equal(photos.length, 1);
  assert.notEqual(photos[0].id, member.photo.id);
});

test("the server's refusal appears beside its field, and nothing is lost", async () => {
  const { page, saved } = await openEditor();
  await addPhoto(page);
  await page.field('Bio').fill('Kept');
  await seen(page.getByRole('img', { name: 'Photo 2' }));
  await server.query('delete from photos where position is null');
  await page.press('Save');
  await seen(page.getByRole('group', { name: 'Photos' }).getByText('has expired'));
  assert.deepEqual([await page.field('Bio').inputValue(), (await saved()).bio], ['Kept', '']);
});

test('leaving with unsaved changes asks first, by either Back', async () => {
  const { page, saved } = await openEditor();
  await page.field('Bio').fill('Unsaved');
  await page.press('Back');
  await page.press('Keep editing');
  await gone(page.getByRole('dialog'));
  await page.goBack();
  await page.press('Keep editing');
  await gone(page.getByRole('dialog'));
  assert.equal(await page.field('Bio').inputValue(), 'Unsaved');
  await page.goBack();
  await page.press('Discard');
  await seen(page.heading('Profile'));
  assert.equal((await saved()).bio, '');
});

test('opening the app refreshes a day-old device location, but never a chosen city', async () => {
  const inTokyo = {
    permissions: ['geolocation'],
    geolocation: { latitude: 35.68, longitude: 139.69 },
  };
  const [typed, moved] = [await server.join({ location: { city: 'Munich' } }), await server.join()];
  await server.query(`update profiles set location_updated_at = now() - interval '25 hours'`);
  const recent = await server.join();
  for (const member of [typed, recent, moved])
    await seen((await open({ member, ...inTokyo })).heading('Discover'));

  const latitudeOf = async ({ id }) =>
    Math.round((await server.query(`select lat from profiles where user_id = '${id}'`))[0].lat);
  await becomes(() => Promise.all([typed, recent, moved].map(latitudeOf)), [48, 53, 36]);
});
