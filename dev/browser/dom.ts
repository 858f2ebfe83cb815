export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]>,
  children: readonly Node[] = [],
): HTMLElementTagNameMap[TagName] {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** A button that closes its dialog with `value` as the result of `showModal`. */
export function createDialogButton(
  textContent: string,
  value: string,
  isDestructive = false,
): HTMLButtonElement {
  const className = isDestructive ? 'destructive' : '';
  const button = createElement('button', { textContent, className });
  button.onclick = () => button.closest('dialog')?.close(value);
  return button;
}

/** Resolves to the value of the pressed button, or to '' on dismissal. */
export function showModal(dialog: HTMLDialogElement): Promise<string> {
  // An open sheet would treat these events as a request to dismiss it.
  for (const eventName of ['pointerdown', 'click', 'keydown', 'keyup']) {
    dialog.addEventListener(eventName, (event) => event.stopPropagation());
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
