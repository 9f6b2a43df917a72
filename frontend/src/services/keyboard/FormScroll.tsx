import { createContext, use, useCallback, useRef } from 'react';
import { ScrollView, View, type FocusEvent, type ScrollViewProps } from 'react-native';

// A field's error, hint or suggestions stand beneath it.
const ROOM_BENEATH = 64;

const RevealContext = createContext((_view: View | null) => {});

/** Gives a function that scrolls the form around it to a view. */
export const useReveal = () => use(RevealContext);

/** Keeps the field that is being typed in within view, as the keyboard takes room away. */
export function FormScroll({ children, ...props }: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<FocusEvent['target']>(null);
  const shown = useRef({ top: 0, height: 0 });

  function revealField() {
    if (!content.current) return;
    field.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + ROOM_BENEATH - shown.current.height;
      if (shown.current.height > 0 && y > shown.current.top) {
        scroll.current?.scrollTo({ y, animated: false });
      }
    });
  }

  const reveal = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_left, top, _width, height) =>
      scroll.current?.scrollTo({ y: Math.max(0, top + (height - shown.current.height) / 2) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        revealField();
      }}
      onContentSizeChange={revealField}
      onFocus={({ target }) => {
        field.current = target;
        revealField();
      }}
      onBlur={({ target }) => {
        if (field.current === target) field.current = null;
      }}
      {...props}
    >
      <View ref={content} collapsable={false} style={{ flexGrow: 1 }}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
