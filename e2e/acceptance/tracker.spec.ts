import { applicationEntity, BOARD_STAGES } from '@kerteriz/shared/tracker';
import { listApplications } from '../../backend/src/services/tracker/applications.ts';
import { buildMutation, sendMutations } from '../../backend/test/factories/sync.ts';
import { createApplication } from '../../backend/test/factories/tracker.ts';
import { dragCardOver } from '../support/board.ts';
import { expect, test } from '../support/fixtures.ts';

test('acceptance check 6: a dragged card gets a new note and changes the count on Home', async ({
  app,
  page,
  createUser,
}) => {
  const user = await createUser({ seed: 'cv' });
  const { directorNote } = await createApplication(user, { stage: 'applied' });
  await app.open('/jobs', user);
  const card = page.getByRole('button', { name: /Boğaziçi Enerji/ });
  await expect(card).toContainText(directorNote);

  await dragCardOver(page, card, page.getByRole('tab', { name: '0 Screen' }));
  await page.mouse.up();

  await expect(page.getByRole('tab', { name: '1 Screen', selected: true })).toBeVisible();
  // The previous page, now out of view, removes the card in a later render.
  await expect(card).toHaveCount(1);
  await expect(card).toContainText('Set your net range');
  await expect(card).toBeInViewport();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByRole('button', { name: '1 Screen' })).toBeVisible();
  await expect(page.getByRole('button', { name: '0 Applied' })).toBeVisible();
});

test('the board pages sideways and keeps its page across navigation', async ({ app, page, createUser }) => {
  const user = await createUser();
  await createApplication(user, { stage: 'saved' });
  await createApplication(user, { stage: 'applied', company: 'Kuzey Sigorta' });
  await app.open('/jobs', user);
  const card = page.getByRole('button', { name: /Kuzey Sigorta/ });

  await page.getByRole('button', { name: /Boğaziçi Enerji/ }).hover();
  await page.mouse.wheel(390, 0);
  await expect(page.getByRole('tab', { name: '1 Applied', selected: true })).toBeVisible();
  await card.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(card).toBeInViewport({ ratio: 1 });
});

test('Undo restores a deleted application with its notes', async ({ app, page, createUser }) => {
  const user = await createUser();
  await createApplication(user, { notes: 'Team of four' });
  await app.open('/jobs', user);
  await page.getByRole('button', { name: /Boğaziçi Enerji/ }).click();
  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('button', { name: 'Delete application' }).click();
  await expect.poll(() => listApplications(user.context)).toEqual([]);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => listApplications(user.context)).toMatchObject([{ notes: 'Team of four' }]);
});

test('a move among 1,000 applications mounts only a window of cards', async ({ app, page, createUser }) => {
  const user = await createUser();
  const mutations = Array.from({ length: 1000 }, (_, index) => {
    const fields = { company: `Company ${index}`, role: 'Analyst', stage: BOARD_STAGES[index % 2] };
    return buildMutation({ entity: applicationEntity.name, fields });
  });
  await sendMutations(user, mutations);
  await app.open('/jobs', user);
  const cards = page.getByRole('button', { name: /Company \d/ });

  await dragCardOver(page, cards.first(), page.getByRole('tab', { name: '500 Applied' }));
  await page.mouse.up();

  await expect(page.getByRole('tab', { name: '501 Applied' })).toBeVisible();
  expect(await cards.count()).toBeLessThan(60);
});
