/** Returns user actions that find the visible control by its accessible name. */
export function createPageActions(page) {
  // The last match is the one in the topmost sheet or screen.
  const findControl = (role, name) => page.getByRole(role, { name, exact: true }).last();

  return {
    findControl,
    pressButton: (name) => findControl('button', name).click(),
    pressRadio: (name) => findControl('radio', name).click(),
    openTab: (name) => findControl('tab', name).click(),
    selectOption: (name, value) => findControl('combobox', name).selectOption(value),
    async fillField(name, text) {
      await findControl('textbox', name).fill(text);
      await findControl('textbox', name).blur();
    },
  };
}
