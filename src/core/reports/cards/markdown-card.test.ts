import { calculateCardData } from '../../../../test/support/card-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

const calculateMarkdown = (content) => calculateCardData(createTestBudget(), 'markdown-card', { content });

describe('a Markdown card', () => {
  it('has all of a text of 10,000 characters', async () => {
    const text = 'a'.repeat(10_000);

    expect(await calculateMarkdown(text)).toMatchObject({ blocks: [{ spans: [{ text }] }], isTruncated: false });
  });

  it.each([
    ['10,000 characters', 'a'.repeat(10_000)],
    ['500 emphasis marks', '*a _ '.repeat(251)],
  ])('ends before the line that exceeds %s', async (_name, line) => {
    expect(await calculateMarkdown(`Goals\n${line}`)).toMatchObject({
      blocks: [{ spans: [{ text: 'Goals' }] }],
      isTruncated: true,
    });
  });
});
