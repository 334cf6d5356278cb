import { buildProofread } from '../../test/aiBuilders';
import { buildCorrectionDiff, correctDraft, listCorrections, listStaleCorrections } from './corrections';

describe('correctDraft', () => {
  it('makes only the accepted corrections', () => {
    const draft = 'teh gate, teh path, teh door';
    const review = buildProofread(draft, ['rejected', 'accepted', 'pending']);

    expect(correctDraft(review, draft).text).toBe('teh gate, the path, teh door');
  });

  it('makes several corrections that change the length of one paragraph', () => {
    const draft = '🍎 We didnt see the the gate and couldnt ask.';

    expect(correctDraft(buildProofread(draft), draft).text).toBe('🍎 We didn’t see the gate and couldn’t ask.');
  });

  it('keeps blank lines, carriage returns and trailing spaces', () => {
    const draft = '  One.\r\n\r\nteh end \n\n';

    expect(correctDraft(buildProofread(draft), draft).text).toBe('  One.\r\n\r\nthe end \n\n');
  });

  it('finds a paragraph that has moved', () => {
    const review = buildProofread('teh gate\nWe left.');

    expect(correctDraft(review, 'It snowed.\nWe all left.\nteh gate').text).toBe('It snowed.\nWe all left.\nthe gate');
  });

  it('leaves a paragraph that was edited since the request', () => {
    const review = buildProofread('teh gate\nteh path');

    expect(correctDraft(review, 'teh gate was blue\nteh path').text).toBe('teh gate was blue\nthe path');
  });

  it('pairs identical paragraphs in order', () => {
    const review = buildProofread('teh end\nteh end', ['rejected', 'accepted']);

    expect(correctDraft(review, 'New.\nteh end\nteh end').text).toBe('New.\nteh end\nthe end');
  });

  it('does not move a correction from an edited paragraph to an identical one', () => {
    const review = buildProofread('teh end\nteh end', ['accepted', 'rejected']);

    expect(correctDraft(review, 'Rewritten.\nteh end').text).toBe('Rewritten.\nteh end');
  });

  it('corrects a paragraph that an earlier correction of the same review has changed', () => {
    const review = buildProofread('We didnt see teh gate.', ['applied', 'accepted']);

    expect(correctDraft(review, 'We didn’t see teh gate.').text).toBe('We didn’t see the gate.');
  });

  it('skips a correction whose offset does not hold its original text', () => {
    const draft = '\0teh gate';
    const review = { ...buildProofread('teh gate'), sentDraft: draft };

    expect(correctDraft(review, draft)).toEqual({ text: draft, appliedCorrections: [] });
  });
});

describe('listStaleCorrections', () => {
  it('lists the corrections of edited paragraphs', () => {
    const review = buildProofread('We didnt go.\nteh path');

    expect(listStaleCorrections(review, 'We stayed.\nteh path')).toMatchObject([{ original: 'didnt' }]);
  });

  it('leaves out a correction that was applied before the edit', () => {
    expect(listStaleCorrections(buildProofread('teh gate', ['applied']), 'the blue gate')).toEqual([]);
  });
});

describe('buildCorrectionDiff', () => {
  const buildDiff = (draft: string) => buildCorrectionDiff(draft, listCorrections(buildProofread(draft))[0]!);

  it('marks only the words that differ', () => {
    expect(buildDiff('We ate are supper.').filter(({ type }) => type !== 'same')).toEqual([
      { type: 'removed', text: 'are' },
      { type: 'added', text: 'our' },
    ]);
  });

  it('shortens a long paragraph to whole words on each side', () => {
    const padding = 'marmalade sandwich '.repeat(10);

    expect(buildDiff(`${padding}teh ${padding}`).map(({ text }) => text)).toEqual([
      '…sandwich marmalade sandwich ',
      'teh',
      'the',
      ' marmalade sandwich marmalade…',
    ]);
  });
});
