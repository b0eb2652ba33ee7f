:root {
  color-scheme: light dark;
  --backdrop: light-dark(#e3ebf4, #070c16);
  --card: light-dark(#ffffff, #151e2e);
  --text: light-dark(#1a202c, #e8edf5);
  --secondary-text: light-dark(#4a5568, #b4c0d0);
  --border: light-dark(#cbd5e1, #34435c);
  --accent: light-dark(#1b7a38, #6ee08f);
  --accent-tint: light-dark(#e6f6eb, #16332a);
  --bezel: #10141c;
  --bezel-edge: #566070;
}

body {
  margin: 0;
  background: var(--backdrop);
  color: var(--text);
  font:
    13px/1.45 Inter,
    system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 56px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

.phone {
  position: relative;
  padding: 11px;
  border-radius: 58px;
  background: var(--bezel);
  box-shadow:
    0 0 0 2px var(--bezel-edge),
    0 30px 60px -20px #0b122080;
}

/* The camera cutout and the home indicator, which lie inside the safe-area insets. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 15px;
  pointer-events: none;
}

.phone::before {
  top: 21px;
  width: 110px;
  height: 30px;
  background: var(--bezel);
}

.phone::after {
  bottom: 19px;
  width: 134px;
  height: 5px;
  background: var(--bezel-edge);
}

iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 54px, 844px);
  border: 0;
  border-radius: 47px;
  background: var(--card);
}

aside {
  display: grid;
  gap: 12px;
  width: 390px;
}

section {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 20px;
}

h2 {
  font-size: 14px;
}

p,
td {
  padding: 1px 0;
  color: var(--secondary-text);
}

code {
  color: var(--text);
  font-weight: 600;
  user-select: all;
}

.row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.choice,
button,
.coordinates input {
  box-sizing: border-box;
  width: 100%;
  min-height: 34px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 9px;
  background: none;
  color: inherit;
  font: inherit;
}

.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  cursor: pointer;
}

.choice input {
  margin: 0;
  accent-color: var(--accent);
}

button {
  color: var(--accent);
  cursor: pointer;
}

.choice:has(:checked),
button:hover {
  border-color: var(--accent);
  background: var(--accent-tint);
}

.coordinates {
  display: flex;
  gap: 6px;
}

.coordinates input:invalid {
  outline: 2px solid light-dark(#b42318, #ff9c92);
}
