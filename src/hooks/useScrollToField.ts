import { createContext, use, useCallback, useImperativeHandle, useRef } from 'react';
import type { RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { type HostInstance, Keyboard, type ScrollView, type View } from 'react-native';

/** Leaves room above the field for its label and the row before it. */
const TOP_OFFSET = 72;

type ScrollToField = (field: HostInstance) => void;

/** Provided by the nearest `Screen` or `Sheet`. */
export const ScrollToFieldContext = createContext<ScrollToField | null>(null);

/** `contentRef` is the view that wraps all of the scroll view's children. */
export function useScrollToField(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): ScrollToField {
  return useCallback(
    (field) => {
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(y - TOP_OFFSET, 0) }),
      );
    },
    [scrollRef, contentRef],
  );
}

/**
 * A form focuses its first invalid field. A control without a text input cannot take focus, so
 * the view with the returned ref scrolls into the viewport instead.
 */
export function useScrollOnFocus(fieldRef: RefCallBack): RefObject<View | null> {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(
    fieldRef,
    () => ({
      focus: () => {
        Keyboard.dismiss();
        if (viewRef.current) scrollToField?.(viewRef.current);
      },
    }),
    [scrollToField],
  );
  return viewRef;
}
