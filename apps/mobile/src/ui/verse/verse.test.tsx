import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { Verse } from './verse';

function setVerse(body: string, { language = 'en', scale = 1, fit = false, fontScale = 1 } = {}) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(<Verse body={body} language={language} scale={scale} fit={fit} />);
}

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const lines = () => screen.getAllByTestId('verse-line');
const stanzas = () =>
  screen.getAllByTestId('stanza').map((stanza) =>
    within(stanza)
      .getAllByTestId('verse-line')
      .map((line) => line.props.accessibilityLabel),
  );
const rowsOf = (line) =>
  within(line)
    .getAllByText(/./)
    .map((text) => text.props.children);
const textIn = (line) => within(line).getAllByText(/./)[0];

/** Plays the phone's part: reports the rows into which it broke a line. */
function breakInto(line, ...rows: string[]) {
  fireEvent(textIn(line), 'textLayout', { nativeEvent: { lines: rows.map((text) => ({ text })) } });
}

test('a single line break is a line, and a blank line a stanza', () => {
  setVerse('salt\nwind\n\nhome');
  expect(stanzas()).toEqual([['salt', 'wind'], ['home']]);
});

test('two blank lines make a larger gap', () => {
  setVerse('one\n\n\ntwo\n\nthree');
  const [first, wide, usual] = screen
    .getAllByTestId('stanza')
    .map((stanza) => styleOf(stanza).marginTop);
  expect([first, usual]).toEqual([0, 18]);
  expect(wide).toBeGreaterThan(2 * usual);
});

test('Windows line ends and a line of spaces make two clean stanzas', () => {
  setVerse('ash\r\n \r\nember');
  expect(stanzas()).toEqual([['ash'], ['ember']]);
});

test('the wrapped part of a line hangs, and the next line is flush', () => {
  setVerse('I carried the whole grey harbour home in a paper cup\nand drank', { scale: 2 });
  breakInto(lines()[0], 'I carried the ', 'whole grey ', 'harbour home ', 'in a paper cup');
  breakInto(lines()[1], 'and drank');

  expect(lines().map(rowsOf)).toEqual([
    ['I carried the', 'whole grey harbour home in a paper cup'],
    ['and drank'],
  ]);
  expect(screen.getByTestId('verse-turnover')).toHaveStyle({ paddingLeft: 1.5 * 36 });
  expect(lines().map((line) => styleOf(line).paddingLeft)).toEqual([0, 0]);
  expect(stanzas()[0][0]).toBe('I carried the whole grey harbour home in a paper cup');
});

test('an indented line hangs from its own indent', () => {
  setVerse(`${' '.repeat(12)}the rope remembers every knot it ever held`);
  breakInto(lines()[0], 'the rope remembers every ', 'knot it ever held');
  expect(lines()[0]).toHaveStyle({ paddingLeft: 54 });
  expect(within(lines()[0]).getByTestId('verse-turnover')).toHaveStyle({ paddingLeft: 27 });
});

test('a line is set whole again when the phone is turned', () => {
  setVerse('the rope remembers  every knot');
  breakInto(lines()[0], 'the rope remembers  ', 'every knot');
  fireEvent(screen.getByTestId('verse'), 'layout', { nativeEvent: { layout: { width: 520 } } });
  expect(rowsOf(lines()[0])).toEqual(['the rope remembers  every knot']);
});

test.each(['fa', 'ar', 'he', 'ur', 'ps', 'sd'])(
  '%s is aligned and indented from the right',
  (language) => {
    setVerse('شب آمد!\n  ماه', { language });
    expect(textIn(lines()[0])).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl' });
    expect(styleOf(lines()[1])).toEqual({ paddingRight: 9 });
    expect(lines()[0]).toHaveProp('accessibilityLanguage', language);

    breakInto(lines()[0], '\u200Fشب ', 'آمد!');
    expect(rowsOf(lines()[0])).toEqual(['\u200Fشب', '\u200Fآمد!']);
    expect(styleOf(screen.getByTestId('verse-turnover'))).toEqual({ paddingRight: 27 });
  },
);

test('fit shrinks the type by what the ruler measures', () => {
  setVerse('a line a little too long\nshort', { fit: true });
  const ruler = screen.getByTestId('verse-ruler', { includeHiddenElements: true });
  fireEvent(ruler, 'textLayout', { nativeEvent: { lines: [{ width: 285 }, { width: 40 }] } });
  expect(styleOf(textIn(lines()[1])).fontSize).toBeCloseTo(0.95 * 18);
});

test("the system's text size counts too", () => {
  setVerse('salt', { scale: 1.5, fontScale: 1.5 });
  expect(textIn(lines()[0])).toHaveStyle({ fontSize: 40.5 });
});
