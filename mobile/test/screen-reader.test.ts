import { fill, launchAs, screen, server, tap, waitFor } from './support/app';
import { jobWith, launchOn, openRow } from './support/applicants';
import { controlFaults } from './support/controls';
import { device } from './support/device';
import { toSchedule } from './support/posting';

const announced = (text) =>
  waitFor(() =>
    expect(require('react-native').AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(text),
  );

test('the check that every tap runs finds a missing role, name and state', () => {
  const { createElement: element } = require('react');
  const { Pressable, Text, TextInput, View } = require('react-native');
  const { UNSAFE_root: root } = require('@testing-library/react-native/pure').render(
    element(
      View,
      null,
      element(Pressable, null, element(Text, null, 'Go')),
      element(Pressable, { role: 'button' }, element(Text, { 'aria-hidden': true }, '×')),
      element(Pressable, { role: 'radio', 'aria-label': 'Day' }),
      element(TextInput),
    ),
  );
  expect(controlFaults(root)).toEqual([
    'Go has no role',
    'a button has no name',
    'Day does not say if it is checked',
    'a field has no name',
  ]);
});

test("the list's sheets and selection say what is chosen", async () => {
  await launchOn(await jobWith(['Ravi Kumar']));
  await tap('Sort and narrow');
  await tap('To review', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'To review' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Best match' })).toBeChecked();
  await tap('Dismiss');
  await tap('Select several');
  expect(screen.getByRole('button', { name: 'Shortlist' })).toBeDisabled();
  await tap(/^Ravi Kumar,/, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /^Ravi Kumar,/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Shortlist' })).toBeEnabled();
});

test('a sheet is modal, and the escape gesture closes it', async () => {
  device.hasWhatsApp = false;
  await launchOn(await jobWith(['Ravi Kumar']));
  await tap('WhatsApp Ravi Kumar');
  let panel = await screen.findByRole('heading', { name: 'WhatsApp not installed' });
  while (!panel.props.accessibilityViewIsModal) panel = panel.parent;
  panel.props.onAccessibilityEscape();
  await waitFor(() => expect(screen.queryByText('WhatsApp not installed')).toBeNull());
});

test("a field's error is announced", async () => {
  await launchAs(await server.signIn());
  await toSchedule();
  await fill('Pay', '0');
  await tap('Next');
  await announced('Pay must be greater than 0.');
});

test('a toast is announced', async () => {
  await launchOn(await jobWith(['Ravi Kumar']));
  await openRow('Ravi Kumar');
  await tap('Choose a WhatsApp message');
  await tap('Dismiss');
  await tap('Shortlist');
  await announced('Ravi Kumar shortlisted');
});

test('a list that fails to load is announced', async () => {
  const employer = await server.signIn();
  await server.fault({ path: '^/jobs', status: 500 });
  await launchAs(employer);
  await announced('Something went wrong on our side. Please try again.');
});
