import { useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { DraftValues } from './drafts/draft';

/** Publish is at the foot of a long form, so a problem further up has to be brought into view. */
export function useScrollToProblem() {
  const ref = useRef<ScrollView>(null);
  const sectionTops = useRef(new Map<string, number>());

  return {
    ref,
    /** The `onLayout` of the section that holds these fields. */
    holds:
      (...fields: (keyof DraftValues)[]) =>
      ({ nativeEvent }: LayoutChangeEvent) =>
        fields.forEach(field => sectionTops.current.set(field, nativeEvent.layout.y)),
    toFirstProblem(errors: FieldErrors<DraftValues>): void {
      const tops = Object.keys(errors).map(field => sectionTops.current.get(field) ?? 0);
      ref.current?.scrollTo({ y: Math.min(...tops), animated: false });
    },
  };
}
