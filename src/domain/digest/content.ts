import type { PostedNotification } from './facts';

/** One message: what must never be lost. */
export interface Line {
  /** The sender, or the title that it was posted under. */
  readonly from: string | null;
  readonly text: string;
  readonly atMs: number;
}

/** What one version of a notification says, each part once. */
export interface Content {
  /** Only a conversation's lines carry times of their own. */
  readonly style: 'conversation' | 'list' | 'plain';
  readonly title: string | null;
  readonly postedAtMs: number;
  readonly lines: readonly Line[];
}

const ELLIPSIS = /(…|\.{3})$/;

function trimmed(text: string | null): string | null {
  return text?.trim() || null;
}

function bodyOf(notification: PostedNotification): string[] {
  const list = notification.textLines.map(trimmed).filter((line) => line !== null);
  const bigText = trimmed(notification.bigText);
  const expanded = bigText === null || list.includes(bigText) ? list : [...list, bigText];
  const text = trimmed(notification.text);
  // The collapsed text is usually a cut of the expanded one.
  const adds = text !== null && !expanded.some((each) => each.includes(text.replace(ELLIPSIS, '')));
  return adds ? [text, ...expanded] : expanded;
}

export function contentOf(notification: PostedNotification): Content {
  const { messages, postedAtMs } = notification;
  const title = trimmed(notification.title);
  if (messages.length > 0) {
    const lines = messages.map(({ sender, text, sentAtMs }) => ({
      from: trimmed(sender),
      text: trimmed(text) ?? '(attachment)',
      atMs: sentAtMs,
    }));
    return { style: 'conversation', title, postedAtMs, lines };
  }
  const body = bodyOf(notification);
  const texts = body.length === 0 && title !== null ? [''] : body;
  return {
    style: notification.textLines.length > 0 ? 'list' : 'plain',
    title,
    postedAtMs,
    lines: texts.map((text) => ({ from: title, text, atMs: postedAtMs })),
  };
}

/** Every word of a notification, shown or not, for the rules that search it. */
export function allTextOf(notification: PostedNotification): string {
  const { title, text, bigText, textLines, messages } = notification;
  const chat = messages.flatMap((message) => [message.sender, message.text]);
  return [...new Set([title, text, bigText, ...textLines, ...chat])].filter(Boolean).join('\n');
}

export function charactersIn(lines: readonly Line[]): number {
  return lines.reduce((sum, line) => sum + (line.from?.length ?? 0) + line.text.length, 0);
}

/** A line as it reads beneath `title`, which it does not repeat. Empty if it adds nothing. */
export function lineUnder(title: string | null, { from, text }: Line): string {
  return [from === title ? null : from, text].filter(Boolean).join(': ');
}
