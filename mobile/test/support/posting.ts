import { fill, screen, tap } from './app';

export async function toSchedule() {
  await tap('Post');
  await tap('Cooking', 'radio');
  await tap('Next');
  await screen.findByLabelText('Pay');
}

export async function toReview() {
  await toSchedule();
  await fill('Pay', '800');
  await tap('Next');
  await fill('Locality', 'Sector 62');
}
