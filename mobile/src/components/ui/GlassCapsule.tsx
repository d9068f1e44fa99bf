import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SHADOWS } from '../../theme';

/** Native glass on iOS 26 and later; a translucent fill over a blur elsewhere. */
export function GlassCapsule({ children, className = '', style, ...props }: ViewProps): ReactElement {
  return (
    <View className={`rounded-full ${className}`} style={[{ boxShadow: SHADOWS.control }, style]} {...props}>
      {isLiquidGlassAvailable() ? (
        <GlassView style={[StyleSheet.absoluteFill, { borderRadius: 999 }]} colorScheme="light" />
      ) : (
        <View className="absolute inset-0 overflow-hidden rounded-full border border-border">
          <BlurView tint="light" intensity={40} style={StyleSheet.absoluteFill} />
          <View className="absolute inset-0 bg-glass" />
        </View>
      )}
      {children}
    </View>
  );
}
