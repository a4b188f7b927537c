/* global http, json, output */

// Maestro runs this on the computer, where `npm run dev` serves the mail inbox.
const messages = json(http.get('http://127.0.0.1:1080/api/email').body);
const [newestMessage] = messages.sort((a, b) => b.time.localeCompare(a.time));
output.code = newestMessage.text.match(/\b\d{6}\b/)[0];
