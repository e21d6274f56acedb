import { parseBrief } from '../parseBrief';

test('a short line that ends in a colon is a heading', () => {
  expect(parseBrief('القيود:')).toEqual([{ type: 'heading', text: 'القيود' }]);
});

test('a sentence that ends in a colon stays a paragraph', () => {
  const sentence = 'The shop needs a mark that works in each of these three places:';

  expect(parseBrief(sentence)).toEqual([{ type: 'paragraph', text: sentence }]);
});

test('a bullet loses its marker', () => {
  expect(parseBrief('• One colour\n- Two sizes')).toEqual([
    { type: 'bullet', text: 'One colour' },
    { type: 'bullet', text: 'Two sizes' },
  ]);
});

test('blank lines make no blocks', () => {
  expect(parseBrief('First\r\n\r\n  \nSecond').map((block) => block.text)).toEqual(['First', 'Second']);
});
