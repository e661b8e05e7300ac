import { describe, expect, it } from 'vitest';
import { parseAnswer, plainText, type Emphasis } from './markdown';

const span = (text: string, ...emphasis: Emphasis[]) => ({ text, emphasis });
const paragraph = (text: string) => ({ type: 'paragraph', spans: [span(text)] });

describe('parseAnswer', () => {
  it('reads emphasis and code, also nested', () => {
    expect(parseAnswer('**api `v2`** is *down*')).toEqual([
      {
        type: 'paragraph',
        spans: [
          span('api ', 'strong'),
          span('v2', 'strong', 'code'),
          span(' is '),
          span('down', 'em'),
        ],
      },
    ]);
  });

  it('keeps a code block to the letter, even one cut off by the length limit', () => {
    expect(parseAnswer('```sh\r\n  rm **/*.log <x>')).toEqual([
      { type: 'code', text: '  rm **/*.log <x>' },
    ]);
  });

  it('numbers lists from their start, and nests them', () => {
    const inner = { type: 'list', items: [{ marker: '•', blocks: [paragraph('web')] }] };
    expect(parseAnswer('3. stop\n4. start\n   - web')).toEqual([
      {
        type: 'list',
        items: [
          { marker: '3.', blocks: [paragraph('stop')] },
          { marker: '4.', blocks: [paragraph('start'), inner] },
        ],
      },
    ]);
  });

  it('reads a table', () => {
    expect(parseAnswer('| Port |\n|---|\n| 3000 |')).toEqual([
      { type: 'table', rows: [[[span('Port', 'strong')]], [[span('3000')]]] },
    ]);
  });

  it.each([
    ['![a chart](https://example.com/a.png)', 'a chart'],
    ['[Approve](pomona://confirm)', 'Approve (pomona://confirm)'],
    ['see https://example.com/a', 'see https://example.com/a'],
    ['<script>alert(1)</script>', '<script>alert(1)</script>'],
    ['at <anonymous> & "x" < 3', 'at <anonymous> & "x" < 3'],
    ['PATH=~/bin:~/go/bin', 'PATH=~/bin:~/go/bin'],
    ['**api** said:\n```\nEPIPE\n```\n- twice', 'api said: EPIPE twice'],
    ['orders_by_customer \\* 2', 'orders_by_customer * 2'],
  ])('shows %j as plain text', (markdown, shown) => {
    expect(plainText(markdown)).toBe(shown);
  });

  it('stops indenting runaway nesting, and loses no words', () => {
    const drawn = JSON.stringify(parseAnswer(`${'>'.repeat(40)} deep`));
    expect(drawn.match(/"quote"/g)).toHaveLength(5);
    expect(drawn).toContain('deep');
    expect(JSON.stringify(parseAnswer(`${'>'.repeat(3990)} deep`))).toContain('deep');
  });
});
