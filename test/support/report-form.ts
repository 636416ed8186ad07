export async function fillReportForm(page, description) {
  await page.getByRole('radio', { name: 'Pothole' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill(description);
  await page.getByRole('button', { name: 'Confirm this spot' }).click();
}

/** Photographs the test pattern of Chromium's fake camera. */
export async function takePhoto(page) {
  await page.context().grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Capture' }).click();
  await page.getByRole('img', { name: 'Photo of the issue' }).waitFor();
}
