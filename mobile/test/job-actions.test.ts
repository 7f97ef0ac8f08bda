import { fill, screen, tap, user, waitFor } from './support/app';
import { jobWith, launchOn } from './support/applicants';

const statusOf = async ({ employer, job }) => (await employer.call('GET', `/jobs/${job.id}`)).status;

test('an edit of the pay rescores the applicants', async () => {
  await launchOn(await jobWith([{ name: 'Ravi Kumar', expectedPay: 900_00 }]));
  await screen.findByText('85% match');
  await tap('Edit');
  await tap('Next');
  await fill('Pay', '900');
  await tap('Save');
  expect(await screen.findByText('100% match')).toBeOnTheScreen();
});

test('an edit that was left waits behind Edit, and can be discarded', async () => {
  await launchOn(await jobWith([]));
  await tap('Edit');
  await fill('Job title', 'Head cook');
  await tap('Leave the form');
  await tap('Edit');
  expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Head cook');
  await tap('Discard changes');
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Cook');
});

test('Close, Reopen and Mark filled each ask first, and filled is final', async () => {
  const posted = await jobWith([]);
  await launchOn(posted);
  await tap('Close');
  expect(await statusOf(posted)).toBe('active');
  await tap('Close job');
  await tap('Reopen');
  expect(await statusOf(posted)).toBe('closed');
  await tap('Reopen job');
  await tap('Mark filled');
  await screen.findByText('Mark this job filled?');
  await user.press(screen.getAllByRole('button', { name: 'Mark filled' }).at(-1));
  await screen.findByText('Filled');
  expect(await statusOf(posted)).toBe('filled');
  expect(screen.queryByText('Reopen')).toBeNull();
});

test('Share hands the job to the share sheet as text', async () => {
  await launchOn(await jobWith([], { title: 'Cook & helper #2' }));
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({});
  await tap('Share');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls[0][0].message).toMatch(
    /^Hiring: Cook & helper #2\n₹800 a day\n.*Sector 62, Noida/s,
  );
});
