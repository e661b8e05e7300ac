import { describe, expect, it } from 'vitest';
import { NoAnswer } from './chatModel';
import { readArguments, readCompletion } from './modelReply';

const read = (message) => readCompletion({ choices: [{ message }] });

describe('a tool call’s arguments', () => {
  it.each([
    ['{"project":"api"}', { project: 'api' }],
    [{ project: 'api' }, { project: 'api' }],
    ['', {}],
    [null, {}],
    [undefined, {}],
    ['{"project": ', null],
    ['["api"]', null],
    [7, null],
  ])('%j is read as %j', (given, expected) => expect(readArguments(given)).toEqual(expected));
});

describe('a completion', () => {
  it.each([
    ['<think>Hmm.</think>\n\nIt crashed.', 'It crashed.'],
    ['The prompt opened this.</think>It crashed.', 'It crashed.'],
    ['<think>Cut short', ''],
    [
      [{ type: 'text', text: 'It ' }, { type: 'image' }, { type: 'text', text: 'crashed.' }],
      'It crashed.',
    ],
    ['{"name": "api"}', '{"name": "api"}'],
    [null, ''],
  ])('with the content %j says %j', (content, text) => {
    expect(read({ content })).toEqual({ text, toolCalls: [] });
  });

  it.each([
    '<tool_call>\n{"name": "read_logs", "arguments": {"project": "api"}}\n</tool_call>',
    '<think>Logs first.</think><tool_call>{"name": "read_logs", "arguments": {"project": "api"}}',
    '{"name": "read_logs", "parameters": {"project": "api"}}',
  ])('yields the call left in its text: %s', (content) => {
    expect(read({ content })).toMatchObject({
      text: '',
      toolCalls: [{ name: 'read_logs', input: { project: 'api' } }],
    });
  });

  it('gives each call without an id one of its own', () => {
    const call = { function: { name: 'alerts' } };
    const { toolCalls } = read({
      tool_calls: [call, { ...call, id: '' }, { ...call, id: 'kept' }],
    });
    expect(new Set(toolCalls.map(({ id }) => id).filter(Boolean)).size).toBe(3);
    expect(toolCalls[2].id).toBe('kept');
  });

  it.each(['<html>', null, {}, { choices: [] }, { choices: [{ message: { content: 7 } }] }])(
    '%j is no answer',
    (body) => expect(() => readCompletion(body)).toThrow(NoAnswer),
  );
});
