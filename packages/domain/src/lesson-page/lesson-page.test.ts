import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { lessonOfTheDay } from '../lessons/index.ts';
import { eachDay } from '../time/index.ts';
import { lessonHtml } from './index.ts';

test('raw HTML stays text and ranges keep their tildes', () => {
  expect(lessonHtml('<script>alert(1)</script> <b>x</b>')).toBe(
    '<p>&lt;script&gt;alert(1)&lt;/script&gt; &lt;b&gt;x&lt;/b&gt;</p>\n',
  );
  expect(lessonHtml('70~99 or 100~125')).toBe('<p>70~99 or 100~125</p>\n');
});

test('images come only from our server, and links only leave for the web, mail or phone', () => {
  expect(lessonHtml('![a "plate"](/api/lesson-images/abc)')).toContain(
    '<img src="/api/lesson-images/abc" alt="a &#34;plate&#34;">',
  );
  expect(lessonHtml('![pixel](https://example.com/p.png) [x](javascript:alert(1))')).toBe('<p>pixel x</p>\n');
  expect(lessonHtml('[WHO](https://example.org/a)')).toContain(
    '<a href="https://example.org/a" target="_blank"',
  );
});

test('no mix of markup gives a tag or attribute outside our own', () => {
  const pieces = fc.constantFrom(
    '<script>',
    '<img src=x onerror=a>',
    '<pre>',
    '<a href="',
    '"',
    '>',
    '<',
    '[',
    '](',
    ')',
    '![',
    'https://a.b/',
    'javascript:',
    '`',
    '```',
    '\n',
    '\n\n',
    '*',
    '|',
    '<!--',
    ' ',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 14 }), (parts) => {
      const rest = lessonHtml(parts.join('')).replace(
        /<\/?(p|em|strong|pre|br|hr|ul|li|blockquote|a|code)( class="[^"<>]*"| href="https?:[^"<>]*" target="_blank" rel="noopener noreferrer")?>/g,
        '',
      );
      expect(rest).not.toContain('<');
    }),
    { numRuns: 1000 },
  );
});

test('the lesson of the day moves through the open lessons of the interest group, then the others', () => {
  const lessons = ['a', 'b', 'c', 'd'].map((id) => ({
    id,
    data: { interestGroups: [id === 'd' ? 'weight' : 'activity'] },
  }));
  const shown = (done) =>
    eachDay('2027-01-01', '2027-01-02')
      .map((day) => lessonOfTheDay(lessons, new Set(done), 'activity', day)?.id)
      .sort();
  expect([shown('b'), shown('abc'), shown('abcd')]).toEqual([
    ['a', 'c'],
    ['d', 'd'],
    [undefined, undefined],
  ]);
});
