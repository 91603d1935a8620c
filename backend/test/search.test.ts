import { guest } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { idsOf, itemsOf, outcomeOf, readToTheEnd, startTestServer } from './support/server';

const server = await startTestServer();
let seller;
beforeEach(async () => {
  seller = await verifiedSeller(server, { name: 'Dar Zina', governorate: 'Nabeul' });
});

const list = (title, details) =>
  addProduct(seller, { title, category: 'gifts', description: '', ...details });
const search = (q, query) =>
  guest(server)
    .get('/products')
    .query({ q, shopId: seller.shop.id, ...query });
const titlesFor = async (q, query) => (await itemsOf(search(q, query))).map(({ title }) => title);

test.each([
  ['case and accents', 'CERAMIQUE', 'Céramique'],
  ['ligatures', 'coeur', 'Cœur brodé'],
  ['apostrophes', 'olivier', 'Bois d’olivier'],
  ['French plurals', 'bijou', 'Bijoux'],
  ['French plurals', 'bocaux', 'Bocal'],
  ['French feminines', 'peint', 'Assiettes peintes'],
  ['English plurals', 'puppies', 'Wooden puppy'],
  ['Arabic plurals', 'لوحات', 'لوحة'],
  ['hamza', 'اناء', 'إناء'],
  ['vowel marks and the article', 'فخار', 'الفَخّار'],
  ['the article on a word that begins like it', 'ألوان', 'بالألوان'],
  ['a joined "and"', 'عنبر', 'فضة وعنبر'],
  ['a joined "with"', 'cuir', 'حقيبة بجلد الماعز'],
  ['what is true of everything', 'tapis fait main', 'Tapis'],
  ['what is true of everything', 'traditional handmade rug', 'Tapis'],
  ['what is true of everything', 'زربية تونسية', 'Tapis'],
  ['a name with a small word in it', 'sac à main', 'حقيبة'],
  ['ta marbuta', 'زربيه', 'زربية'],
  ['stretched letters', 'مرقوم', 'مـرڨـوم'],
  ['Arabic digits', '٢٧', 'Modèle 27'],
  ['small words', 'un chapeau de paille', 'Chapeau en paille'],
  ['an unfinished word', 'grand chap', 'Grand chapeau'],
  ['a missing letter', 'potrie', 'Poterie'],
  ['an extra letter', 'chappeau', 'Chapeau'],
  ['swapped letters', 'chaepau', 'Chapeau'],
  ['a wrong Arabic letter', 'مظله', 'مضلة'],
  ['Latin-letter Tunisian', '9offa', 'Couffin'],
  ['English for French', 'rug', 'Tapis'],
  ['French for Arabic', 'tapis', 'زربية'],
  ['Tunisian for Arabic', 'zarbia', 'الزربية'],
  ['a name of two words', 'olive wood', 'خشب الزيتون'],
  ['two translated words', 'wool rugs', 'زربية من الصوف'],
  ['an unfinished translation', 'zarb', 'Tapis'],
  ['a mistyped translation', 'carpte', 'زربية'],
])('search sees past %s: "%s" finds "%s" and nothing else', async (_kind, typed, title) => {
  await list(title);
  await list('Autre chose');
  expect(await titlesFor(typed)).toEqual([title]);
});

describe('what is searched', () => {
  test.each([
    ['description', 'indigo'],
    ['shop', 'zina'],
    ['governorate', 'نابل'],
    ['category', 'هدايا'],
  ])('includes the %s', async (_part, typed) => {
    await list('Foulard', { description: 'Teint à l’indigo' });
    expect(await titlesFor(typed)).toEqual(['Foulard']);
  });

  test('follows a product’s new title', async () => {
    const { id } = await list('Foulard');
    await seller.api.patch(`/products/${id}`).send({ title: 'Écharpe' });
    expect([await titlesFor('foulard'), await titlesFor('echarpe')]).toEqual([[], ['Écharpe']]);
  });

  test('follows a shop’s new name', async () => {
    await list('Foulard');
    await seller.api.patch(`/shops/${seller.shop.id}`).send({ name: 'Maison Yasmine' });
    expect(await titlesFor('yasmine')).toEqual(['Foulard']);
  });

  test('leaves drafts out', async () => {
    await list('Foulard', { status: 'draft' });
    expect(await titlesFor('foulard')).toEqual([]);
  });
});

test('every word has to match', async () => {
  await list('Tapis rouge');
  await list('Tapis bleu');
  expect(await titlesFor('tapis rouge')).toEqual(['Tapis rouge']);
});

test('a near word is not offered when the typed one matches', async () => {
  await list('Poule');
  await list('Boule');
  expect(await titlesFor('poule')).toEqual(['Poule']);
});

test('a word of the glossary is not taken for a typo', async () => {
  await list('Leather bag');
  expect(await titlesFor('bague')).toEqual([]);
});

test('a word two slips away is not offered', async () => {
  await list('Boule');
  expect(await titlesFor('oublé')).toEqual([]);
});

test.each([1, 2, 3, 4])(
  'title matches come first, and each once, in pages of %i',
  async (limit) => {
    await list('Tapis ancien');
    await list('Pouf', { description: 'Fait d’un tapis' });
    await list('Tapis récent');
    await list('Coussin', { description: 'Assorti au tapis' });
    const found = await readToTheEnd((cursor) => search('tapsi', { limit, cursor }));
    expect(found.map(({ title }) => title)).toEqual([
      'Tapis récent',
      'Tapis ancien',
      'Coussin',
      'Pouf',
    ]);
  },
);

test.each([
  ['price', ['Petit', 'Grand']],
  ['price_desc', ['Grand', 'Petit']],
])('search combines with a category and sorting by %s', async (sort, titles) => {
  await list('Grand', { description: 'bol', category: 'pottery', priceMillimes: 9000 });
  await list('Petit', { description: 'bol', category: 'pottery', priceMillimes: 2000 });
  await list('Bol en bois', { category: 'home_decor', priceMillimes: 5000 });
  expect(await titlesFor('bol', { category: 'pottery', sort })).toEqual(titles);
});

test('sorting by rating puts the best rated first and the unrated last', async () => {
  const rated = [];
  for (const stars of [5, 3]) {
    const { buyer, order, product } = await saleAt(server, 'delivered');
    await buyer.api.post(`/orders/${order.id}/reviews`).send({ productId: product.id, stars });
    rated.push(product.id);
  }
  await list('Sans avis');
  expect(await idsOf(guest(server).get('/products?sort=rating&limit=2'))).toEqual(rated);
});

test('any text is a safe query', async () => {
  const operators = fc.constantFrom(...`&|!():*'"\\%_<->;\u0000 aé٣ال`);
  const texts = fc.oneof(
    fc.string({ unit: operators }),
    fc.string({ unit: 'binary', maxLength: 40 }),
  );
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      expect(await outcomeOf(search(text))).toBe('200');
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a description that is one endless word can be indexed', async () => {
  await list('Foulard', { description: 'ض'.repeat(2000) });
  expect(await titlesFor('ضضضض')).toEqual(['Foulard']);
});
