import { createContext, use, useEffect, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

interface Scroller {
  scroll: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
}

export const ScrollerContext = createContext<Scroller | null>(null);

const invalidFields = new Set<Scroller & { field: RefObject<View | null> }>();
const ROOM_ABOVE = 48;

/** Lets `revealFirstError` find this field for as long as it has an error. */
export function useRevealable(field: RefObject<View | null>, hasError: boolean): void {
  const scroller = use(ScrollerContext);
  useEffect(() => {
    if (!hasError || !scroller) return undefined;
    const entry = { ...scroller, field };
    invalidFields.add(entry);
    return () => void invalidFields.delete(entry);
  }, [field, hasError, scroller]);
}

/** A form's button stays in view, so the reason for its refusal may be a screen away. */
export function revealFirstError(): void {
  const highest = new Map<Scroller['scroll'], number>();
  for (const { field, content, scroll } of invalidFields) {
    if (!content.current) continue;
    field.current?.measureLayout(content.current, (_left, top) => {
      if (top >= (highest.get(scroll) ?? Infinity)) return;
      highest.set(scroll, top);
      scroll.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE), animated: false });
    });
  }
}
