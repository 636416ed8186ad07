/** Presses a button that opens the file chooser, and picks a file with the given name and content. */
export async function chooseFile(page, buttonName, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
