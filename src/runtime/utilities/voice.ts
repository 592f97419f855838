import type { Launcher } from '../core/context';
import { recordFault } from '../core/faults';
import { memory } from '../core/memory';
import { print } from '../prompt/output';
import { fillPrompt } from '../screen/requests';

const voice = memory(() => ({ isListening: false }));

/** Puts what the speech app heard in the prompt, and submits nothing. */
export function listen(launcher: Launcher): void {
  // A second request throws while the first is open.
  if (!voice(launcher).isListening) void takeDictation(launcher);
}

async function takeDictation(launcher: Launcher): Promise<void> {
  voice(launcher).isListening = true;
  try {
    const speech = await launcher.ports.device.listen();
    if (speech.kind === 'noSpeechApp') print(launcher, 'no voice input');
    if (speech.kind === 'heard' && speech.text.trim()) fillPrompt(launcher, speech.text.trim());
  } catch (error) {
    recordFault(launcher, 'voice input', error);
    print(launcher, 'no voice input');
  }
  voice(launcher).isListening = false;
}
