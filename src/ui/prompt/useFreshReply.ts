import { useState } from 'react';
import { type OutputLine, outputLines } from '../../runtime/prompt/output';
import { arrivalCount } from '../../runtime/screen/front';
import { useLauncher } from '../useLauncher';

/** The replies that were printed last, together, until the user leaves or presses Home. */
export function useFreshReply(): readonly OutputLine[] {
  const launcher = useLauncher();
  const lines = outputLines(launcher);
  const arrival = arrivalCount(launcher);
  const [seen, setSeen] = useState({ lines, arrival, reply: lines.slice(-1) });
  if (seen.lines !== lines || seen.arrival !== arrival) {
    const reply = lines.filter((line) => !line.isEcho && !seen.lines.includes(line));
    setSeen({ lines, arrival, reply });
  }
  return seen.reply;
}
