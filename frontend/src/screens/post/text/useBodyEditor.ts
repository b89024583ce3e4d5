import { countCharacters } from '@meguri/domain/text/characters';
import { sumBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';
import type { DraftValues } from '../drafts/draft';
import { changePart, insertMarkup, type MarkupKind, type Selection } from './BodyTransform';

/** The open part, and the length of the others, which is counted only when another is opened. */
function openPart(body: string[], index: number) {
  const others = body.filter((_, each) => each !== index);
  return { index, otherCharacters: sumBy(others, countCharacters) };
}

/** Edits one part of the body at a time, so that a keystroke costs the same in any length of text. */
export function useBodyEditor() {
  const { control } = useFormContext<DraftValues>();
  const { field, fieldState } = useController({ control, name: 'body' });
  const body = field.value;
  const [{ index, otherCharacters }, setOpen] = useState(() => openPart(body, 0));
  const text = body[index] ?? '';

  const input = useRef<TextInput>(null);
  const lastSelection = useRef<Selection>(null);
  // Set only until the caret has moved: a selection that is always given breaks composing.
  const [wantedSelection, setWantedSelection] = useState<Selection>();

  function open(parts: string[], at: number): void {
    setOpen(openPart(parts, at));
    lastSelection.current = null;
  }

  function type(typed: string): void {
    const parts = changePart(body, index, typed);
    field.onChange(parts);
    setWantedSelection(undefined);
    if (parts.length > Math.max(1, body.length)) {
      open(parts, index);
    }
  }

  function insert(kind: MarkupKind): void {
    const selection = lastSelection.current ?? { start: text.length, end: text.length };
    const { text: marked, caret } = insertMarkup(text, selection, kind);
    type(marked);
    lastSelection.current = { start: caret, end: caret };
    setWantedSelection(lastSelection.current);
    input.current?.focus();
  }

  return {
    body,
    index,
    characters: otherCharacters + countCharacters(text),
    problem: fieldState.error?.message,
    insert,
    openPart: (at: number) => open(body, at),
    replaceBody: (parts: string[]) => {
      field.onChange(parts);
      open(parts, 0);
    },
    inputProps: {
      ref: input,
      value: text,
      selection: wantedSelection,
      onChangeText: type,
      onSelectionChange: ({ nativeEvent }: TextInputSelectionChangeEvent) => {
        lastSelection.current = nativeEvent.selection;
        setWantedSelection(undefined);
      },
    },
  };
}
