html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a2e;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no room, and its pagers stop at every page. */
* {
  scrollbar-width: none;
  scroll-snap-stop: always;
}

/* On a phone a text shrinks in its row, even where that breaks a word. */
[dir='auto'] {
  min-width: 0;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone a screen lower in the stack keeps its size, and with it its lists keep their place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The screen guard: see screenGuard.ts. */
[data-guarded][data-hidden] body {
  opacity: 0;
}

@media print {
  [data-guarded] body {
    display: none;
  }
}

/* What stands in for the phone's own sheets: see askInSheet.ts. */
dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  margin-bottom: 0;
  padding: 24px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #2b2b30;
  color: #fff;
  font:
    15px/1.5 system-ui,
    sans-serif;
}

dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}

dialog form,
dialog label {
  display: grid;
  gap: 8px;
}

dialog h2,
dialog p {
  margin: 0 0 4px;
}

dialog h2 {
  font-size: 18px;
}

dialog input,
dialog button {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #6b6b75;
  border-radius: 8px;
  background: #3a3a41;
  color: inherit;
  font: inherit;
}
