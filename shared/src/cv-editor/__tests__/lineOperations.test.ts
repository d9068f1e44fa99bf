import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildOutline,
  createHeading,
  insertLines,
  mergeLines,
  moveLineGroup,
  removeLines,
  restoreLines,
  updateLine,
} from '../index.ts';

const createLine = (id, section, kind, entryId?) => ({ id, text: id, section, kind, entryId });
const LINES = [
  createLine('name', 'header', 'name'),
  createLine('work', 'experience', 'heading'),
  createLine('a', 'experience', 'title', 'first'),
  createLine('a1', 'experience', 'bullet', 'first'),
  createLine('a2', 'experience', 'bullet', 'first'),
  createLine('b', 'experience', 'title', 'second'),
  createLine('b1', 'experience', 'bullet', 'second'),
  createLine('skills', 'skills', 'heading'),
  createLine('excel', 'skills', 'text'),
];
const SECTIONS = buildOutline(LINES).map(({ lines }) => lines);
const ENTRIES = buildOutline(LINES)[1].blocks.map(({ lines }) => lines);

const joinIds = (lines) => lines.map(({ id }) => id).join(' ');

function editLine(id, fields) {
  const line = { ...LINES.find((candidate) => candidate.id === id), ...fields };
  return updateLine(LINES, line, createHeading('heading', line.section, 'tr'));
}

function addBullet(anchorId, entryId) {
  return insertLines(LINES, [createLine('new', 'experience', 'bullet', entryId)], ({ id }) => id === anchorId);
}

describe('moveLineGroup', () => {
  it('moves an entry with its bullets', () => {
    expect(joinIds(moveLineGroup(LINES, ENTRIES, 1, -1))).toBe('name work b b1 a a1 a2 skills excel');
  });

  it('moves a section with its content', () => {
    expect(joinIds(moveLineGroup(LINES, SECTIONS, 1, 1))).toBe('name skills excel work a a1 a2 b b1');
  });

  it.each([
    [0, -1],
    [1, 1],
  ])('ignores a move of index %i by %i, which is out of bounds', (index, offset) => {
    expect(moveLineGroup(LINES, ENTRIES, index, offset)).toEqual(LINES);
  });
});

describe('restoreLines', () => {
  it('reverts the removal of any subset', async () => {
    await fc.assert(
      fc.property(fc.subarray(LINES), (removedLines) => {
        expect(restoreLines(removeLines(LINES, removedLines), LINES, removedLines)).toEqual(LINES);
      }),
    );
  });

  it('keeps an edit made after the removal', () => {
    const editedLines = editLine('excel', { text: 'SQL' });

    expect(restoreLines(removeLines(editedLines, ENTRIES[0]), LINES, ENTRIES[0])).toEqual(editedLines);
  });
});

describe('updateLine', () => {
  it('moves a bullet to the end of another entry', () => {
    expect(joinIds(editLine('a1', { entryId: 'second' }))).toBe('name work a a2 b b1 a1 skills excel');
  });

  it('creates a missing section with a heading in the CV language', () => {
    const lines = editLine('a1', { section: 'education', entryId: undefined });

    expect(lines.map(({ text }) => text).join(' ')).toBe('name work a a2 b b1 EĞİTİM a1 skills excel');
  });

  it('splits an entry at a line with an unused entryId', () => {
    const lines = editLine('a1', { kind: 'title', entryId: 'third' });

    expect(buildOutline(lines)[1].blocks.map((block) => joinIds(block.lines))).toEqual(['a', 'a1 a2', 'b b1']);
  });

  it('gives the section of a heading to the lines under it', () => {
    const lines = editLine('work', { section: 'projects' });

    expect(joinIds(lines.filter(({ section }) => section === 'projects'))).toBe('work a a1 a2 b b1');
  });
});

describe('mergeLines', () => {
  it('keeps edits of different lines', () => {
    const merged = mergeLines(LINES, editLine('a1', { text: 'local' }), editLine('a2', { text: 'remote' }));

    expect(merged.slice(3, 5).map(({ text }) => text)).toEqual(['local', 'remote']);
  });

  it('keeps a local addition in an entry that the remote side moved', () => {
    const merged = mergeLines(LINES, addBullet('a2', 'first'), moveLineGroup(LINES, ENTRIES, 0, 1));

    expect(joinIds(merged)).toBe('name work b b1 a a1 a2 new skills excel');
  });

  it.each([
    ['two edits of one line', editLine('a1', { text: 'local' }), editLine('a1', { text: 'remote' })],
    ['an edit of a removed line', removeLines(LINES, ENTRIES[0]), editLine('a1', { text: 'remote' })],
    ['an addition to a removed entry', removeLines(LINES, ENTRIES[1]), addBullet('b1', 'second')],
    ['two reorderings', moveLineGroup(LINES, ENTRIES, 0, 1), moveLineGroup(LINES, SECTIONS, 1, 1)],
  ])('returns null for %s', (_name, local, remote) => {
    expect(mergeLines(LINES, local, remote)).toBeNull();
  });
});
