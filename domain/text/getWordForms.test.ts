import { getWordForms } from '@/domain/text/getWordForms';

it.each([
  ['mugs', 'mug'],
  ['dresses', 'dress'],
  ['batteries', 'battery'],
  ['hoodies', 'hoodie'],
  ['knives', 'knife'],
  ['mice', 'mouse'],
  ['juguetes', 'juguete'],
  ['pantalones', 'pantalon'],
  ['relojes', 'reloj'],
  ['lapices', 'lapiz'],
  ['champues', 'champu'],
])('reads %s as a plural of %s', (token, singular) => {
  expect(getWordForms(token)).toContain(singular);
});

it('lists the token before its singular', () => {
  expect(getWordForms('shorts')).toEqual(['shorts', 'short']);
});

it.each(['mug', 'glass', 'ps', '청바지'])('returns only %s for that token', (token) => {
  expect(getWordForms(token)).toEqual([token]);
});
