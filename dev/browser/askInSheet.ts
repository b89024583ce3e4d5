import type { Choose, Question } from '../standIns/choose';

interface Sheet<Choice extends string> extends Question<Choice> {
  field?: Pick<HTMLInputElement, 'type' | 'value' | 'min' | 'max'>;
  cancelLabel?: string;
}

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: object,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands in for a sheet of the phone's system. Null if the person cancels. */
export function askInSheet<Choice extends string>(
  sheet: Sheet<Choice>,
): Promise<{ choice: Choice; value: string } | null> {
  const { title, note, field, choices = {}, cancelLabel = 'Cancel' } = sheet;
  const input = element('input', { ariaLabel: title, required: true, ...field });
  const form = element('form', { method: 'dialog' });
  form.append(
    element('h2', { textContent: title }),
    ...(note ? [element('p', { innerText: note })] : []),
    ...(field ? [input] : []),
    ...Object.entries<string>(choices).map(([value, textContent]) =>
      element('button', { value, textContent }),
    ),
    element('button', { value: '', textContent: cancelLabel, formNoValidate: true }),
  );
  const dialog = element('dialog', { ariaLabel: title });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(
        dialog.returnValue ? { choice: dialog.returnValue as Choice, value: input.value } : null,
      );
    };
  });
}

export const choose: Choose = async question => (await askInSheet(question))?.choice ?? null;
