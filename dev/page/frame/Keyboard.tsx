import type { ReactElement } from 'react';

const ROWS = [
  '1 2 3 4 5 6 7 8 9 0',
  'q w e r t y u i o p',
  'a s d f g h j k l',
  ': z x c v b n m del',
  '+ - space . enter',
];

function press(key: string): void {
  if (key === 'enter') {
    document.activeElement?.dispatchEvent(
      new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
    );
  } else if (key === 'del') {
    document.execCommand('delete');
  } else {
    // Nothing newer edits a field as typing does, with its caret and its input event.
    document.execCommand('insertText', false, key === 'space' ? ' ' : key);
  }
}

/** For the pointer only: the computer's own keyboard does all that this one does. */
export function Keyboard(): ReactElement {
  return (
    <div className="system keyboard" aria-hidden="true" data-testid="keyboard">
      {ROWS.map((row) => (
        <div key={row}>
          {row.split(' ').map((key) => (
            <button
              key={key}
              type="button"
              tabIndex={-1}
              data-key={key}
              onClick={() => press(key)}
            />
          ))}
        </div>
      ))}
    </div>
  );
}
