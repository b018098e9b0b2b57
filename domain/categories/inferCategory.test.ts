import { inferCategory } from '@/domain/categories/inferCategory';

it.each([
  ['Wool sweater', 'clothing'],
  ['my old blue running shoes', 'shoes'],
  ['tax_return_2019.pdf', 'digital'],
  ['funda de móvil', 'electronics'],
  ['unas chanclas rotas', 'shoes'],
  ['母にもらったマグカップ', 'kitchen'],
  ['使いかけの口紅', 'beauty'],
  ['안입는청바지', 'clothing'],
  ['작년 다이어리', 'stationery'],
])('finds the item in a description: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['Knives', 'kitchen'],
  ['Chests of drawers', 'furniture'],
  ['Lápices', 'stationery'],
  ['Relojes de pared', 'decor'],
])('matches plurals: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['Glasses', 'clothing'],
  ['Glass', 'kitchen'],
])('prefers the form as typed to its singular: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['TSHIRT', 'clothing'],
  ['book shelf', 'furniture'],
  ['sarten', 'kitchen'],
  ['ｼﾞｰﾝｽﾞ', 'clothing'],
  ['ねくたい', 'clothing'],
  ['에어 프라이어', 'kitchen'],
])('ignores spelling variants: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['Pending', 'other'],
  ['Potato', 'other'],
])('matches Latin keywords as whole tokens: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['古い本', 'books'],
  ['編み物本', 'books'],
  ['本物', 'other'],
  ['ペンギン', 'other'],
  ['다읽은책', 'books'],
  ['책임', 'other'],
])('requires a boundary for a short keyword: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['日本', 'other'],
  ['산책', 'other'],
  ['靴 ブラック', 'shoes'],
  ['bottle of perfume', 'beauty'],
])('cancels a keyword inside an ignored word: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['ボールペン10本', 'stationery'],
  ['ネクタイ３本', 'clothing'],
])('reads 本 after a number as a counter: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['shoe rack', 'furniture'],
  ['table saw', 'other'],
  ['coffee table book', 'books'],
  ['juego de mesa', 'toys'],
  ['batería de cocina', 'kitchen'],
  ['ヘアアイロン', 'beauty'],
  ['電動歯ブラシ', 'beauty'],
  ['노트북', 'electronics'],
])('prefers the longest match: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['desk lamp', 'decor'],
  ['lamp desk', 'furniture'],
  ['カメラの本', 'books'],
  ['아기옷장', 'furniture'],
])('prefers the last match on a tie outside Spanish: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['lámpara escritorio', 'decor'],
  ['taza Barbie', 'kitchen'],
])('prefers the first match on a tie in Spanish: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['lamp for the bedside table', 'decor'],
  ['book about cameras', 'books'],
  ['Mug (desk)', 'kitchen'],
  ['mueble de la tele', 'furniture'],
])('prefers the item to its qualifier: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['set of plates', 'kitchen'],
  ['par de botas', 'shoes'],
])('reads the qualifier when no keyword precedes it: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['toy blender', 'toys'],
  ['piano de juguete', 'toys'],
  ['おもちゃの包丁', 'toys'],
  ['장식용 접시', 'decor'],
])('lets a modifier set the category: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['New Balance 574', 'shoes'],
  ['New Balance hoodie', 'clothing'],
  ['juego de sábanas', 'decor'],
])('uses a fallback keyword only without a primary one: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each([
  ['blue wool thing from the kitchen', 'other'],
  ['madera del salón', 'other'],
  ['赤いキッチン', 'other'],
  ['거실 가죽', 'other'],
])('does not treat colours, materials or rooms as keywords: %s is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

it.each(['', '   ', '🧸', '12345', 'constructor', '\ud83e'])('returns other for %j', (name) => {
  expect(inferCategory(name)).toBe('other');
});

it('reads only the start of text far beyond the name limit', () => {
  expect(inferCategory(`mug ${'x '.repeat(100_000)}sofa`)).toBe('kitchen');
});
