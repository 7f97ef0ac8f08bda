import { launchApp, screen, server, tap, user, waitFor, within } from './support/app';
import {
  goOffline,
  goOnline,
  jobWith,
  launchOn,
  letCacheBeStored,
  listed,
  openJob,
  openRow,
  row,
} from './support/applicants';
import { device } from './support/device';

const lastMessage = () => decodeURIComponent(device.openedLinks.at(-1).split('?text=')[1]);

test('WhatsApp opens at the first tap with the whole offer, and is recorded as a chat opened', async () => {
  const posted = await jobWith(['Sunita Devi'], { title: 'Cook & helper #2 {{name}} $t(common.back)' });
  await launchOn(posted);
  await tap('WhatsApp Sunita Devi');

  await screen.findByText('Chat opened · now');
  expect(device.openedLinks[0]).toMatch(`https://wa.me/${posted.workers[0].phone.slice(1)}?text=`);
  expect(lastMessage()).toContain(
    `Hello Sunita, this is Sample Restaurant. I am writing about the job “${posted.job.title}” in Sector 62, Noida.`,
  );
  expect(lastMessage()).toMatch(/It pays ₹800 a day, 9:00 am to 5:00 pm, from \w{3} \d+ \w{3}/);
  expect(lastMessage()).toContain('Working days: Every day.');
});

test('someone who is hired is told so on WhatsApp', async () => {
  await launchOn(await jobWith(['Sunita Devi']));
  await openRow('Sunita Devi');
  await tap('Hire');
  await tap('WhatsApp');
  expect(lastMessage()).toMatch(/is yours\..*Please reply to confirm/);
});

test('another message can be chosen, and its language is remembered', async () => {
  const posted = await jobWith(['Sunita Devi']);
  await launchOn(posted);
  await openRow('Sunita Devi');
  await tap('Choose a WhatsApp message');
  await tap('हिन्दी', 'radio');
  await tap('Call for trial', 'radio');
  const preview = screen.getByText(/ट्रायल के लिए आइए/).props.children;
  await tap('Open WhatsApp');
  expect(lastMessage()).toBe(preview.normalize());

  await launchApp();
  await openJob(posted.job);
  await tap('WhatsApp Sunita Devi');
  expect(lastMessage()).toMatch(/^नमस्ते Sunita जी.*“Cook” का काम है/);
});

test('without WhatsApp or a dialler the number can be copied, and nothing is recorded', async () => {
  Object.assign(device, { hasWhatsApp: false, throwsOnUnknownScheme: true, hasDialler: false });
  const posted = await jobWith([{ name: 'Sunita Devi', phone: '+919876543210' }]);
  await launchOn(posted);
  await tap('WhatsApp Sunita Devi');
  await screen.findByText('WhatsApp not installed');
  await tap('Call');
  await screen.findByText('+91 98765 43210');
  await tap('Copy number');

  await screen.findByText('Number copied');
  expect(device.clipboard).toBe('+919876543210');
  expect((await posted.onServer(posted.workers[0])).contacts).toEqual([]);
});

test('the question and the round of calls outlive the app, offline, and each call arrives once', async () => {
  const posted = await jobWith(['Sunita Devi', 'Ravi Kumar']);
  const [sunita, ravi] = posted.workers;
  await launchOn(posted);
  await row('Ravi Kumar');
  await goOffline();
  await letCacheBeStored();
  await tap('Call Ravi Kumar');
  await screen.findByText('How did the call with Ravi go?');

  await launchApp();
  await screen.findByText('How did the call with Ravi go?');
  await tap('Interested');
  await tap('Hire');
  screen.getByText('1 of 2 contacted');
  await tap('Call next');
  await tap('Skip');
  expect(device.openedLinks).toEqual([`tel:${ravi.phone}`, `tel:${sunita.phone}`]);

  await launchApp();
  await screen.findByText('Cook');
  expect(screen.queryByText(/How did the call/)).toBeNull();
  await server.fault({ method: 'POST', path: '/contacts', loseReply: true, times: 1 });
  await goOnline();
  await waitFor(async () =>
    expect((await posted.onServer(sunita)).contacts).toMatchObject([{ outcome: null }]),
  );
  expect(await posted.onServer(ravi)).toMatchObject({
    contacts: [{ channel: 'call', outcome: 'interested' }],
    application: { status: 'hired' },
  });
});

test('an outcome leads on, shows on the row, narrows the list and can be corrected', async () => {
  const posted = await jobWith(['Sunita Devi', 'Ravi Kumar']);
  await launchOn(posted);
  await tap('Call Ravi Kumar');
  await tap('No answer');
  await screen.findByRole('button', { name: 'WhatsApp' });
  await tap('Change answer');
  await tap('Not interested');
  await screen.findByRole('button', { name: 'Reject' });
  await tap('Done');
  await screen.findByText('Not interested · now');

  await openRow('Ravi Kumar');
  await tap(/^Called today, .*Not interested$/);
  await tap('Call back later');
  await tap('Back');
  await tap('Sort and narrow');
  await tap('To call back', 'checkbox');
  await tap('Show 1 applicant');
  await waitFor(() => expect(listed()).toEqual(['Ravi Kumar']));
  await waitFor(async () =>
    expect((await posted.onServer(posted.workers[1])).contacts).toMatchObject([{ outcome: 'call_back' }]),
  );
});

test('a match is called from their profile, and Interested offers Invite', async () => {
  const match = await server.addWorker({ name: 'Zoya Khan' });
  const posted = await jobWith([]);
  await launchOn(posted);
  await tap('Smart Matches', 'tab');
  await openRow('Zoya Khan');
  await tap('Call');
  await screen.findByText('How did the call with Zoya go?');
  expect(device.openedLinks).toEqual([`tel:${match.phone}`]);
  await tap('Interested');
  const sheet = within(screen.getByLabelText('Zoya: Interested'));
  await user.press(await sheet.findByRole('button', { name: 'Invite' }));
  await sheet.findByRole('button', { name: 'Invited' });
  expect((await posted.onServer(match)).invited).toBe(true);
});
