import { screen, server, tap, user, waitFor } from '../support/app';
import { filter, jobWith, launchOn, listed, openRow, row } from '../support/applicants';
import { device } from '../support/device';

test('check 5: Strong Match filter', async () => {
  const ravi = await server.addWorker({ name: 'Ravi Kumar', expectedPay: 700_00 });
  const posted = await jobWith([{ name: 'Imran Ali', skills: ['driver'] }]);
  await launchOn(posted);

  await tap('Smart Matches', 'tab');
  expect(await row('Ravi Kumar')).toHaveTextContent(/100% match/);

  await server.apply(posted.job.id, ravi.id);
  await tap('Applicants', 'tab');
  await user.press(await filter(/^Strong Match/));
  await filter('Strong Match, 1');
  await waitFor(() => expect(listed()).toEqual(['Ravi Kumar']));
});

test('check 7: New filter', async () => {
  const posted = await jobWith(['Ravi Kumar', 'Sunita Devi']);
  await launchOn(posted);

  await user.press(await filter('New, 2'));
  await openRow('Ravi Kumar');
  await screen.findByText('Why 100%');
  await tap('Back');

  await filter('New, 1');
  expect(listed()).toEqual(['Sunita Devi']);
  await tap('Back');
  await screen.findByText('1 new');
  await waitFor(async () =>
    expect((await posted.onServer(posted.workers[0])).application.seenByEmployer).toBe(true),
  );
});

test('check 9: Missing WhatsApp', async () => {
  device.hasWhatsApp = false;
  const posted = await jobWith(['Sunita Devi']);
  await launchOn(posted);

  await tap('WhatsApp Sunita Devi');
  await screen.findByText('WhatsApp not installed');
  expect(device.openedLinks).toEqual([]);

  await tap('Call');
  expect(device.openedLinks).toEqual([`tel:${posted.workers[0].phone}`]);
});
