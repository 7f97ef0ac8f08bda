import { createContext, use, useMemo, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView, type TextInput, type View } from 'react-native';
import { space } from '@/constants/tokens';
import type { FieldName } from './useJobForm';

export interface FieldScroll {
  /** Where each field stands, and its text box if it has one. */
  places: Map<FieldName, View | null>;
  inputs: Map<FieldName, TextInput | null>;
  /** Scrolls to a field and puts the cursor in it. */
  reveal: (name: FieldName) => void;
  /** The field that has the cursor, or null when it leaves. */
  follow: (name: FieldName | null) => void;
  onViewportLayout: (event: LayoutChangeEvent) => void;
}

export const FieldScrollContext = createContext<FieldScroll | null>(null);

/** Brings a field to the top of a step, so that its error and hints stay above the keyboard with it. */
export function useFieldScroll(
  scrollView: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): FieldScroll {
  const typingIn = useRef<FieldName | null>(null);
  const height = useRef(0);
  return useMemo(() => {
    const places: FieldScroll['places'] = new Map();
    const inputs: FieldScroll['inputs'] = new Map();
    const scrollTo = (name: FieldName): void => {
      if (!content.current) return;
      places
        .get(name)
        ?.measureLayout(content.current, (_, y) => scrollView.current?.scrollTo({ y: y - space.md }));
    };
    return {
      places,
      inputs,
      reveal(name) {
        const input = inputs.get(name);
        if (input) input.focus();
        else Keyboard.dismiss();
        scrollTo(name);
      },
      follow(name) {
        typingIn.current = name;
        if (name && Keyboard.isVisible()) scrollTo(name);
      },
      onViewportLayout({ nativeEvent: { layout } }) {
        if (typingIn.current && layout.height < height.current) scrollTo(typingIn.current);
        height.current = layout.height;
      },
    };
  }, [scrollView, content]);
}

/** Props for a field's text box. */
export function useFollowedInput(name: FieldName): {
  ref: (input: TextInput | null) => void;
  onFocus: () => void;
  onBlur: () => void;
} {
  const scroll = use(FieldScrollContext);
  return {
    ref: (input) => void scroll?.inputs.set(name, input),
    onFocus: () => scroll?.follow(name),
    onBlur: () => scroll?.follow(null),
  };
}
