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
