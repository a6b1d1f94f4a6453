import { fitText } from '../fitText';

const NARROW_AREA = { width: 272, height: 200 };

test('a short phrase takes the largest size', () => {
  expect(fitText('Merci.', NARROW_AREA).fontSize).toBe(52);
});

test('a long word lowers the size so that it is not split', () => {
  expect(fitText('Lebensmittelallergie', NARROW_AREA).fontSize).toBe(22);
});

test('Japanese breaks between words', () => {
  expect(fitText('この料理にピーナッツは入っていますか？', { width: 342, height: 270 }).text).toBe(
    'この料理に\nピーナッツは\n入っていますか？',
  );
});

test('a long Japanese word does not make the text small', () => {
  expect(
    fitText('重いピーナッツアレルギーがあります。', { width: 342, height: 270 }).fontSize,
  ).toBe(34);
});

test('text that cannot fit is kept whole at the smallest size', () => {
  const text = 'Bitte '.repeat(80);
  expect(fitText(text, NARROW_AREA)).toEqual({ text, fontSize: 18 });
});
