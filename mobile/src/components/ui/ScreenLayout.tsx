import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_INSET } from '../../theme';
import { EdgeFade } from './EdgeFade';
import { TAB_BAR_HEIGHT, useBottomMargin, useTabBarClearance } from './insets';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const BLOCK_GAP = 16;
const HEADER_FADE_HEIGHT = 12;

export type ScreenScrollView = KeyboardAwareScrollViewRef;

export interface ScreenLayoutProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays above the tab bar, the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything; the edge fades are left out. */
  backdrop?: ReactNode;
  /** False when a child scrolls itself. The content then has no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollView>;
  refreshControl?: ReactElement<RefreshControlProps>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: BLOCK_GAP, paddingHorizontal: PAGE_INSET, paddingTop: HEADER_FADE_HEIGHT },
  footer: { position: 'absolute', left: PAGE_INSET, right: PAGE_INSET, gap: 8, pointerEvents: 'box-none' },
});

export function ScreenLayout(props: ScreenLayoutProps): ReactElement {
  const { children, footer, backdrop, isScrollable = true, scrollRef, refreshControl, ...headerProps } = props;
  const { top } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const tabBarClearance = useTabBarClearance();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const footerBottom = props.isTab ? tabBarClearance : bottomMargin;
  const paddingBottom = footerBottom + footerHeight + BLOCK_GAP;
  // Content ends above a full-width footer, but fades gradually behind the floating controls of a tab.
  const footerTop = footer ? footerBottom + footerHeight : 0;
  const opaqueHeight = props.isTab ? bottomMargin + TAB_BAR_HEIGHT - BLOCK_GAP : footerTop;

  return (
    <View className="flex-1 overflow-hidden bg-background">
      {backdrop}
      <View className="z-10" style={{ paddingTop: top + 4 }}>
        <ScreenHeader {...headerProps} />
      </View>
      <View className="flex-1">
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + 2 * BLOCK_GAP}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {!backdrop && <EdgeFade edge="top" gradientHeight={HEADER_FADE_HEIGHT} />}
        {!backdrop && (
          <EdgeFade edge="bottom" gradientHeight={paddingBottom - opaqueHeight} opaqueHeight={opaqueHeight} />
        )}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: footerBottom - 8 }}
          style={[styles.footer, { bottom: footerBottom }]}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
