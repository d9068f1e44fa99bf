import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { VoiceGlow } from './VoiceGlow';

/** `glowHeight` is fixed, so that the glow does not overlap the text at a large text size. */
export function GlowCard({ glowHeight, children }: { glowHeight: number; children: ReactNode }): ReactElement {
  return (
    <View className="gap-3 overflow-hidden rounded-hero border border-border p-5">
      <VoiceGlow height={glowHeight} />
      {children}
    </View>
  );
}
