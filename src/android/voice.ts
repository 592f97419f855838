import type * as IntentLauncher from 'expo-intent-launcher';
import * as z from 'zod/mini';
import type { Speech } from '../ports/device';

const RESULTS = 'android.speech.extra.RESULTS';
const speechReply = z.object({ [RESULTS]: z.array(z.string()) });

/** The phone's speech app does the recording, so the launcher needs no microphone permission. */
export async function listen(intents: typeof IntentLauncher): Promise<Speech> {
  try {
    const reply = await intents.startActivityAsync('android.speech.action.RECOGNIZE_SPEECH', {
      extra: { 'android.speech.extra.LANGUAGE_MODEL': 'free_form' },
    });
    const text = speechReply.safeParse(reply.extra).data?.[RESULTS][0];
    const wasHeard = reply.resultCode === intents.ResultCode.Success;
    return wasHeard && text ? { kind: 'heard', text } : { kind: 'cancelled' };
  } catch (error) {
    // The library has no code for this: it passes on the name of Android's exception.
    if (String(error).includes('ActivityNotFoundException')) return { kind: 'noSpeechApp' };
    throw error;
  }
}
