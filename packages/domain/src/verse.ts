export interface VerseLine {
  /** Place among the poem's lines, from 0. Blank lines are not counted. */
  index: number;
  /** The line without its indent and trailing space. Inner spacing is kept. */
  text: string;
  /** Width of the leading space, in ordinary spaces. */
  indent: number;
}

export interface Stanza {
  /** Blank lines above the stanza; 0 for the first. */
  gap: number;
  lines: VerseLine[];
}

const tabStop = 4;
const wideSpaces: Record<string, number> = {
  '\u2000': 2, // en quad
  '\u2001': 4, // em quad
  '\u2002': 2, // en space
  '\u2003': 4, // em space
  '\u3000': 4, // ideographic space
  '\uFEFF': 0,
};

/** The only change ever made to a body. */
export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n');
}

function widthOf(leadingSpace: string): number {
  let width = 0;
  for (const space of leadingSpace) {
    width += space === '\t' ? tabStop - (width % tabStop) : (wideSpaces[space] ?? 1);
  }
  return width;
}

/** The one parser of a body, for every place that sets or speaks verse. */
export function parseVerse(body: string): Stanza[] {
  const stanzas: Stanza[] = [];
  let stanza: Stanza | undefined;
  let blankLines = 0;
  let index = 0;
  for (const row of normalizeLineEnds(body).split('\n')) {
    const text = row.trim();
    if (text === '') {
      blankLines += 1;
      continue;
    }
    if (!stanza || blankLines > 0) {
      stanza = { gap: stanza ? blankLines : 0, lines: [] };
      stanzas.push(stanza);
    }
    const indent = widthOf(row.slice(0, row.length - row.trimStart().length));
    stanza.lines.push({ index: index++, text, indent });
    blankLines = 0;
  }
  return stanzas;
}
