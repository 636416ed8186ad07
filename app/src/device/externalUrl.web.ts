/** expo-linking's web build navigates the current tab, which would replace the app with the website. */
export async function openExternalUrl(url: string): Promise<void> {
  window.open(url, /^https?:/i.test(url) ? '_blank' : '_self', 'noopener');
}
