import { act, screen, waitFor } from '@testing-library/react-native';
import { launch } from './app';
import { fill, pick, tap } from './user';

export const typedAddress = {
  'Street and number': '12 rue des Jasmins',
  Town: 'La Marsa',
  'Postal code': '2070',
  Phone: '20 123 456',
};

export function signUpAs(roleChoice) {
  return tap('Continue with Google', roleChoice, 'Continue');
}

export async function submitNewShop() {
  await tap('Open my shop');
  await fill({
    'Shop name': 'Atelier Nour',
    'Association’s name': 'El Amal',
    'RIB or IBAN': '08000000000000000161',
    'Shipping fee': '7',
  });
  await pick('Governorate', 'Nabeul');
  await tap('Submit for verification');
}

export function takePhoto() {
  return tap('Take the photo', 'Use this photo');
}

export async function describeProduct(title = 'Bol en céramique', price = '45,5') {
  await fill({ Title: title, Price: price });
  await tap('Pottery');
}

/** From any tab, up to the choice between publishing and saving. */
export async function prepareProduct(title, price) {
  await tap('Products', 'Add a product');
  await takePhoto();
  await describeProduct(title, price);
}

/** From Home, up to the button that places the order. */
export async function reachCheckout(productName = /^Tapis margoum/) {
  await tap(productName, 'Add to cart', 'Checkout');
  await fill(typedAddress);
}

export function openOrder() {
  return tap('Orders', /^Tapis margoum/);
}

export async function scan(phone, text) {
  await tap('Scan');
  await screen.findByTestId('scanner', { includeHiddenElements: true });
  await act(() => phone.events.scan.emit(text));
}

/** Also does the phone's part: it starts the app again, in the direction that was asked for. */
export async function switchLanguage(server, phone, language) {
  const { restart, setRightToLeft } = phone.display;
  const restarts = restart.mock.calls.length;
  await tap(language);
  await waitFor(() => expect(restart).toHaveBeenCalledTimes(restarts + 1));
  [phone.display.isRightToLeft] = setRightToLeft.mock.lastCall;
  await launch(server, phone);
}
