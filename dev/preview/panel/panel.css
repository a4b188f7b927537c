@import '../fonts.css';

:root {
  color-scheme: light dark;
  --background: light-dark(#ebe6dc, #0b0a0a);
  --surface: light-dark(#ffffff, #1e1c1a);
  --text: light-dark(#1b1a17, #ece8e1);
  --text-secondary: light-dark(#67625b, #a09b93);
  --accent: light-dark(#1d4f86, #8db8ec);
  --accent-background: light-dark(#e4ecf6, #1a2a3d);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    13px/1.5 'IBMPlexSansArabic-Regular',
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
  align-items: flex-start;
  padding: 20px;
}

iframe {
  height: min(844px, 100vh - 60px);
  min-height: 560px;
  border: 10px solid #26262a;
  border-radius: 52px;
  box-shadow: 0 16px 40px #0004;
}

aside {
  display: grid;
  gap: 8px;
  align-content: start;
  width: 320px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

section {
  display: grid;
  gap: 4px;
  padding: 10px 16px 12px;
  border-radius: 16px;
  background: var(--surface);
}

h1,
h2,
p {
  margin: 0;
}

h1,
h2 {
  font:
    15px/1.5 'IBMPlexSansArabic-SemiBold',
    sans-serif;
}

h1 {
  font-size: 22px;
}

p {
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}

a {
  color: var(--accent);
}

label,
.row {
  display: flex;
  gap: 8px;
  justify-content: space-between;
  align-items: center;
}

select,
button,
input {
  font: inherit;
  accent-color: var(--accent);
}

select,
button {
  padding: 3px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--accent-background);
  color: var(--accent);
  cursor: pointer;
}

select {
  width: 170px;
}

.row > button {
  flex: auto;
}
