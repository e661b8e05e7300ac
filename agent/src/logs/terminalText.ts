import { stripVTControlCharacters } from 'node:util';

const ESCAPE = '\u001b';
const CONTROL = /[^\P{Cc}\t]/u;
const EVERY_CONTROL = new RegExp(CONTROL, 'gu');
/** A carriage return, "go to column 1" or "erase the line": what follows replaces what came before. */
const REDRAW = new RegExp(`\\r|${ESCAPE}\\[(?:[01]?G|2K)`);

function applyBackspaces(text: string): string {
  if (!text.includes('\b')) return text;
  const shown: string[] = [];
  for (const character of text) {
    if (character === '\b') shown.pop();
    else shown.push(character);
  }
  return shown.join('');
}

/** What a terminal is left showing after this line: no colours, and a progress bar's last frame. */
export function terminalText(line: string): string {
  if (!CONTROL.test(line)) return line.trimEnd();
  for (const frame of line.split(REDRAW).reverse()) {
    const text = applyBackspaces(stripVTControlCharacters(frame)).replace(EVERY_CONTROL, '');
    if (text) return text.trimEnd();
  }
  return '';
}
