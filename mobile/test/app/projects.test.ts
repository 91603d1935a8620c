import { screen } from '@testing-library/react-native';
import { projectAt } from '@yedina/dev/scenarios/projects';
import { launchAs } from '../support/app';
import { takePhoto } from '../support/journeys';
import { line } from '../support/network';
import { startServer } from '../support/server';
import { expectText, fill, tap } from '../support/user';

const server = startServer();

async function openAsWorkshop(stage) {
  const { seller, project } = await projectAt(server, stage);
  const phone = await launchAs(seller);
  await tap('Open projects, 1', new RegExp(`^${project.title}`));
  return phone;
}

test('a workshop declines a project', async () => {
  await openAsWorkshop('sent');
  await tap('Decline the project');
  await fill({ 'Note (optional)': 'Too many pieces for us' });
  await tap('Confirm');
  await expectText('Declined by the workshop');
});

test('a workshop changes its quote', async () => {
  await openAsWorkshop('quoted');
  await tap('Change the quote');
  await fill({ 'Total price': '777' });
  await tap('Send the quote');
  await expectText('Quote of 777.000 TND');
});

test('a milestone sent again repeats only the photo that was cut', async () => {
  const phone = await openAsWorkshop('paid');
  await tap('Post a milestone', 'Add a photo');
  await takePhoto();
  await tap('Add a photo');
  await takePhoto();
  await fill({ 'Percent done': '40' });

  line.failOnce('POST /media', 'before', 2);
  await tap('Send');
  await screen.findByRole('alert');
  phone.events.network.emit(true);
  await tap('Send');

  await expectText('40% done');
  expect(line.requests.filter((request) => request === 'POST /media')).toHaveLength(3);
});
