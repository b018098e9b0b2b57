import { getTextStyle } from './getTextStyle';

describe('getTextStyle', () => {
  it('selects semibold by font file in English', () => {
    expect(getTextStyle('en', 'body', 'semibold')).toMatchObject({
      fontFamily: 'CrimsonText-SemiBold',
      fontWeight: 'normal',
    });
  });

  it.each(['ja', 'ko'])('sets %s body text two points smaller', (language) => {
    expect(getTextStyle(language, 'body')).toMatchObject({ fontSize: 15, lineHeight: 22 });
  });

  it.each(['ja', 'ko'])('sets %s headings in semibold', (language) => {
    expect(getTextStyle(language, 'heading').fontWeight).toBe('600');
  });

  it.each(['ja', 'ko'])('has no italics in %s', (language) => {
    expect(getTextStyle(language, 'body', 'italic')).toEqual(getTextStyle(language, 'body'));
  });

  it('keeps Mate SC in Japanese for the smallCaps face', () => {
    expect(getTextStyle('ja', 'label', 'smallCaps').fontFamily).toBe('MateSC-Regular');
  });
});
