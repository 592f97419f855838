import { type RefObject, useEffect, useState } from 'react';

interface Keyboard {
  readonly isUp: boolean;
  /** The field keeps the focus, and a tap on it brings the keyboard back. */
  readonly putAway: () => void;
}

export function isTextField(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches(':read-write');
}

/** The keyboard is up while a text field of the screen has the focus. */
export function useKeyboard(screenRef: RefObject<HTMLElement | null>): Keyboard {
  const [isUp, setUp] = useState(false);

  useEffect(() => {
    const screen = screenRef.current;
    if (!screen) return undefined;
    const stop = new AbortController();
    const options = { capture: true, signal: stop.signal };
    let isPressed = false;
    let wasAskedFor = true;

    // Moving the layout between a press and its release would make the tap miss.
    const follow = (): void => {
      if (isPressed) return;
      const field = document.activeElement;
      if (!screen.contains(field) || !isTextField(field)) setUp(false);
      else if (wasAskedFor) setUp(true);
      wasAskedFor = false;
    };
    const ask = ({ target }: Event): void => {
      wasAskedFor ||= isTextField(target);
      follow();
    };
    const press = (event: Event): void => {
      isPressed = true;
      ask(event);
    };
    const release = (): void => {
      isPressed = false;
      setTimeout(follow);
    };

    screen.addEventListener('focusin', ask, options);
    screen.addEventListener('focusout', () => setTimeout(follow), options);
    screen.addEventListener('pointerdown', press, options);
    window.addEventListener('pointerup', release, options);
    window.addEventListener('pointercancel', release, options);
    // A field that is removed loses the focus without an event.
    const removals = new MutationObserver(follow);
    removals.observe(screen, { childList: true, subtree: true });
    queueMicrotask(follow);

    return () => {
      stop.abort();
      removals.disconnect();
    };
  }, [screenRef]);

  return { isUp, putAway: () => setUp(false) };
}
