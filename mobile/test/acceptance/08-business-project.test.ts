import { screen, waitFor } from '@testing-library/react-native';
import { signUp } from '@yedina/dev/scenarios/people';
import { verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launchAs } from '../support/app';
import { takePhoto, typedAddress } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, fill, pick, tap } from '../support/user';

const server = startServer();

async function sendProject() {
  await tap('Projects', 'New project', /^Atelier Nour/);
  await fill({ 'Business name': 'Fils & Cie' });
  await tap('Continue');
  await fill({ 'Project title': 'Coffrets', Quantity: '50', Budget: '950' });
  await pick('Type of project', 'gift_set');
  await tap('Choose…, Deadline');
  await pick('Calendar', '2099-12-15');
  await tap('Send the project');
  await expectText('Awaiting a quote');
}

async function quote() {
  await tap('Open projects, 1', /^Coffrets/, 'Give a quote');
  await fill({ 'Total price': '900' });
  await tap('Send the quote');
  await expectText('Quote of 900.000 TND');
}

async function acceptAndPay() {
  await tap('Projects', /^Coffrets/, 'Accept the quote');
  await fill(typedAddress);
  await tap('Pay 900 dinars', 'Gateway: confirm');
  await expectText('Paid');
}

async function postMilestone() {
  await tap('Open projects, 1', /^Coffrets/, 'Post a milestone', 'Add a photo');
  await takePhoto();
  await fill({ 'Percent done': '40 %' });
  await tap('Send');
  await expectText('40% done');
}

test('Business project: 50 gift sets are quoted, paid and 40% done, with a certificate PDF', async () => {
  const [business, workshop] = [await signUp(server, 'business'), await verifiedSeller(server)];
  await launchAs(business).then(sendProject);
  await launchAs(workshop).then(quote);
  await launchAs(business).then(acceptAndPay);
  await launchAs(workshop).then(postMilestone);

  const phone = await launchAs(business);
  await tap('Projects', /^Coffrets/);
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

  await tap('Back', 'Certificates', /^Share/);
  await waitFor(() =>
    expect(phone.documents.share).toHaveBeenCalledWith(
      expect.stringMatching(/YD-\d{4}-000001\.pdf$/),
    ),
  );
});
