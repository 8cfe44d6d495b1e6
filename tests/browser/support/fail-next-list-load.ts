/** Makes the next load of the reports fail. A key-value failure would be repaired from the files. */
export function failNextListLoad(page) {
  return page.evaluate(`{
    const { fileStore } = window.previewServices;
    const { list } = fileStore;
    fileStore.list = async (directory) => {
      fileStore.list = list;
      throw new Error('Simulated read failure: directory=' + directory);
    };
  }; undefined`);
}
