import { button } from './app';

export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });

export async function toSchedule(page) {
  await button(page, 'Post').click();
  await radio(page, 'Cooking').click();
  await button(page, 'Next').click();
  await field(page, 'Pay').waitFor();
}

export async function toReview(page) {
  await toSchedule(page);
  await field(page, 'Pay').click();
  await page.keyboard.type('800');
  await button(page, 'Next').click();
  await field(page, 'Locality').click();
  await page.keyboard.type('Sector 62');
}
