import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { SPACING, type ColorName } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
}

/** The root of a screen. It starts below the status bar and ends above the keyboard, so footers rise with it. */
export function Screen({ children, background = 'surfaceBase' }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors[background] }}>
      <View style={{ flex: 1, marginTop: insets.top }}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Lets the content grow past the width of a form on wide screens. */
  isFullWidth?: boolean;
}

/** Room under a focused field for its error message. */
const FIELD_CLEARANCE = 48;

/** The scrolling body of a screen, with gutters and a gap between its children. */
export function ScreenScrollView({
  children,
  isFullWidth,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const { gutter, bottomInset } = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function revealFocusedField(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    const hasKeyboardOpened = viewportHeight < viewportHeightRef.current;
    viewportHeightRef.current = viewportHeight;
    if (!hasKeyboardOpened || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput?.()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y + height + FIELD_CLEARANCE - viewportHeight) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      contentContainerStyle={[
        { flexGrow: 1, paddingHorizontal: gutter, paddingBottom: bottomInset },
        contentContainerStyle,
      ]}
      {...props}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={{
          flexGrow: 1,
          width: '100%',
          maxWidth: isFullWidth ? undefined : MAX_FORM_WIDTH,
          alignSelf: 'center',
          gap: SPACING.md,
          paddingTop: SPACING.md,
        }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
