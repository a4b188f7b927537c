import { listContacts } from '../../src/contacts/contactUrls';

const NO_CONTACTS = { phone: null, whatsapp: null, email: null, website: null };

test.each([
  ['phone', '+9619123456', 'tel:+9619123456'],
  ['whatsapp', '+96170123456', 'https://wa.me/96170123456'],
  ['email', 'office@parish.test', 'mailto:office@parish.test'],
  ['website', 'https://parish.test/times', 'https://parish.test/times'],
])('%s %s opens %s', (kind, value, url) => {
  expect(listContacts({ ...NO_CONTACTS, [kind]: value })).toEqual([
    { kind, value, url },
  ]);
});

test.each([
  ['phone', ''],
  ['phone', '*#06#'],
  ['whatsapp', '+96170123456?text=hello'],
  ['email', 'office'],
  ['website', 'intent://parish.test'],
  ['website', 'file:///parish.html'],
  ['website', ' https://parish.test'],
  ['website', 'https://'],
])('%s "%s" has no button', (kind, value) => {
  expect(listContacts({ ...NO_CONTACTS, [kind]: value })).toEqual([]);
});

test('an e-mail address cannot add a header', () => {
  const email = 'office@parish.test?subject=Hello';
  expect(listContacts({ ...NO_CONTACTS, email })[0].url).toBe(
    'mailto:office@parish.test%3Fsubject%3DHello',
  );
});
