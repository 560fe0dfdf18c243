/** Taps "Choose files" and answers the real picker with these texts, by file name. */
export async function chooseFiles(app, files) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('Choose files');
  const uploads = Object.entries(files).map(([name, text]) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  }));
  await (await choosing).setFiles(uploads);
}
