// Browsers omit `crypto.randomUUID` on plain http, which is how `--lan` serves the web app.
if (typeof crypto === 'object') {
  crypto.randomUUID ??= () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(Math.random() * 16).toString(16),
    ) as ReturnType<Crypto['randomUUID']>;
}
