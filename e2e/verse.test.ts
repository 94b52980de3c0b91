import type { Account } from '@caesura/server/testing';
import { beforeAll, expect, test } from 'vitest';
import { setUpSite } from './support/site';
import type { Visitor } from './support/visitor';

const site = setUpSite({ classics: null, pictures: false });
const narrow = { width: 320, height: 568 };

let poet: Account;
beforeAll(async () => {
  poet = await site.server.register();
});

async function read(body: string, { language = 'en', title = 'Study' } = {}) {
  const { id } = await poet.publish({ body, language, title });
  const reader = await site.visit(`/poem/${id}`, { as: poet, viewport: narrow });
  await reader.page.getByTestId('verse').waitFor();
  await reader.page.evaluate(() => document.fonts.ready);
  return reader;
}

/** Where the browser drew each row of each line, from the left and right of the column. */
function measure({ page }: Visitor) {
  return page.getByTestId('verse').evaluate((verse) => {
    const column = verse.getBoundingClientRect();
    return [...verse.querySelectorAll('[data-testid="verse-line"]')].map((line) => {
      const range = document.createRange();
      range.selectNodeContents(line);
      const boxes = [...range.getClientRects()];
      const rows = [...new Set(boxes.map(({ top }) => top))].map((top) => {
        const row = boxes.filter((box) => box.top === top);
        return {
          left: Math.min(...row.map(({ left }) => left)) - column.left,
          right: column.right - Math.max(...row.map(({ right }) => right)),
        };
      });
      const { top, bottom } = line.getBoundingClientRect();
      return {
        text: line.textContent,
        size: parseFloat(getComputedStyle(line).fontSize),
        top,
        bottom,
        rows,
      };
    });
  });
}

async function gaps(reader: Visitor) {
  const lines = await measure(reader);
  return lines.slice(1).map((line, above) => Math.round(line.top - lines[above].bottom));
}

function scrollsSideways({ page }: Visitor) {
  return page.getByTestId('verse').evaluate((verse) => {
    for (let box: Element | null = verse; box; box = box.parentElement) {
      if (box.scrollWidth > box.clientWidth) return true;
    }
    return false;
  });
}

async function adjust(reader: Visitor, change: () => Promise<void>) {
  await reader.press('Text settings');
  await change();
  await reader.press('Close');
}

const doubleTheSize = (reader: Visitor) =>
  adjust(reader, async () => {
    while (await reader.find('button', 'Larger text').isEnabled())
      await reader.press('Larger text');
    await reader.sees('200%');
  });

test('a single line break is a line, and a blank line a stanza', async () => {
  expect(await gaps(await read('salt\nwind\n\nhome'))).toEqual([0, 18]);
});

test('two blank lines make a larger gap', async () => {
  const [wide, usual] = await gaps(await read('one\n\n\ntwo\n\nthree'));
  expect(wide).toBeGreaterThan(2 * usual);
});

test('Windows line ends and a line of spaces make two clean stanzas', async () => {
  const reader = await read('ash\r\n \r\nember');
  expect((await measure(reader)).map(({ text }) => text)).toEqual(['ash', 'ember']);
  expect(await gaps(reader)).toEqual([18]);
});

test('at 320 px and 200% the wrapped part hangs and the next line is flush', async () => {
  const reader = await read('I carried the whole grey harbour home in a paper cup\nand drank');
  await doubleTheSize(reader);
  const [long, short] = await measure(reader);
  const [first, ...wrapped] = long.rows.map(({ left }) => left);
  expect([long.size, first, short.rows[0].left]).toEqual([36, 0, 0]);
  expect(new Set(wrapped)).toEqual(new Set([54]));
  expect(await scrollsSideways(reader)).toBe(false);
});

test('an indented line wraps deeper than its indent', async () => {
  const [{ rows, size }] = await measure(
    await read(`${' '.repeat(12)}the rope remembers every knot that it has ever held`),
  );
  expect(rows[0].left).toBeCloseTo(3 * size, 0);
  expect(rows[1].left).toBeCloseTo(4.5 * size, 0);
});

test('deep indents keep their order, and endless words never scroll sideways', async () => {
  const reader = await read(
    `${' '.repeat(40)}down\n${' '.repeat(90)}deeper\n${'o'.repeat(300)}\na${' '.repeat(200)}b`,
    { title: 'W'.repeat(120) },
  );
  await doubleTheSize(reader);
  const [down, deeper] = await measure(reader);
  expect(deeper.rows).toHaveLength(1);
  expect(deeper.rows[0].left).toBeGreaterThan(down.rows[0].left);
  expect(await scrollsSideways(reader)).toBe(false);
});

test('spaces inside a line are kept', async () => {
  const [close, apart] = await measure(await read('here there\nhere      there'));
  expect(close.rows[0].right - apart.rows[0].right).toBeGreaterThan(15);
});

test.each(['fa', 'ar', 'he', 'ur', 'ps', 'sd'])(
  '%s is aligned and indented from the right',
  async (language) => {
    const reader = await read('شب آمد!\n  ماه', { language });
    const [flush, indented] = await measure(reader);
    expect(flush.rows[0].right).toBeCloseTo(0, 0);
    expect(indented.rows[0].right).toBeCloseTo(9, 0);
    expect(await reader.text('ماه').getAttribute('lang')).toBe(language);
  },
);

test('fit keeps a line whole until it is switched off, and choices outlive a reload', async () => {
  const reader = await read('the lamp has nothing more to say');
  await expect.poll(async () => (await measure(reader))[0].rows).toHaveLength(1);
  const [{ size }] = await measure(reader);
  expect(size).toBeLessThan(18);
  expect(size).toBeGreaterThanOrEqual(0.9 * 18);

  await adjust(reader, async () => {
    await reader.choose('switch', 'Fit lines');
    await reader.choose('radio', 'Night');
  });
  await reader.page.reload();
  await expect
    .poll(async () => (await measure(reader))[0])
    .toMatchObject({ size: 18, rows: { length: 2 } });
  const ink = await reader.page
    .getByTestId('verse-line')
    .evaluate((line) => getComputedStyle(line).color);
  expect(ink).toBe('rgb(233, 227, 215)');
});
