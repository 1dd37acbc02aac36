/** Opens Paste text from Home and enters `text`, in either language. */
export async function enterWorkoutText(page, text) {
  await page.getByRole('button', { name: /^(Paste text|Pegar texto)/ }).click();
  await page.getByRole('textbox', { name: /coach/ }).fill(text);
}

/** Reads `text` with the test API, from Home to Review. It uses one reading. */
export async function pasteWorkout(page, text) {
  await enterWorkoutText(page, text);
  await page.getByRole('button', { name: /^(Read|Leer)$/ }).click();
  await page.waitForURL('**/workout/*');
}
