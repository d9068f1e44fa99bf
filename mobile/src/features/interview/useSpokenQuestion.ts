import type { Language, Localized } from '@kerteriz/shared/locale';
import * as Speech from 'expo-speech';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { enablePlayback } from '../speech/enablePlayback';

/** On Android, expo-speech rejects a tag with a region and falls back to the system language. */
const VOICE_LANGUAGES: Localized = Platform.OS === 'android' ? { tr: 'tr', en: 'en' } : { tr: 'tr-TR', en: 'en-US' };

export function stopSpeaking(): Promise<void> {
  return Speech.stop();
}

/** Speaks each new question with the phone's own voice, also on a silenced iPhone. Returns the function that repeats it. */
export function useSpokenQuestion(question: string, language: Language): () => void {
  const speakQuestion = useCallback(() => {
    Promise.all([enablePlayback(), stopSpeaking()])
      .then(() => Speech.speak(question, { language: VOICE_LANGUAGES[language] }))
      // The question is on screen, so the interview goes on without a voice.
      .catch(() => undefined);
  }, [question, language]);

  useEffect(() => {
    speakQuestion();
    return () => void stopSpeaking();
  }, [speakQuestion]);
  return speakQuestion;
}
