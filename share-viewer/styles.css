/* The build appends the colour variables, from the app's theme. */
@font-face {
  font-family: 'Noto Sans Devanagari';
  font-weight: 400;
  font-display: swap;
  src:
    local('NotoSansDevanagari-Regular'),
    url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
}
@font-face {
  font-family: 'Noto Sans Devanagari';
  font-weight: 600;
  font-display: swap;
  src:
    local('NotoSansDevanagari-SemiBold'),
    url('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf');
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 'Noto Sans Devanagari',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px max(16px, 50% - 304px);
  background: var(--header);
  color: var(--onHeader);
  font-size: 1.375rem;
}
header .button {
  border-color: var(--onHeaderSecondary);
  color: inherit;
}
main {
  display: grid;
  gap: 16px;
  max-width: 640px;
  margin: auto;
  padding: 24px 16px;
}
h1 {
  font-size: 1.375rem;
}
h2 {
  font-size: 1rem;
}
p {
  color: var(--textSecondary);
}
p[role='alert'] {
  color: var(--danger);
}
.card {
  display: grid;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px var(--shadow);
}
.panel {
  gap: 16px;
  padding: 32px 24px;
  text-align: center;
}
.panel svg {
  box-sizing: content-box;
  justify-self: center;
  padding: 20px;
  border-radius: 50%;
  background: var(--primaryTint);
  color: var(--primary);
}
.panel.warning svg {
  background: var(--warningTint);
  color: var(--warning);
}
.file-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  padding: 12px 16px;
}
.file-name {
  flex: 100 1 9rem;
}
.file-actions {
  display: grid;
  flex-grow: 1;
  grid-auto-flow: column;
  gap: 8px;
}
.button {
  min-height: 48px;
  padding: 11px 20px;
  border: 1px solid var(--controlBorder);
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}
.button:active {
  opacity: 0.7;
}
label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 56px;
  border: 1px solid var(--controlBorder);
  border-radius: 12px;
  background: none;
  color: inherit;
  font-size: 1.5rem;
  letter-spacing: 0.4em;
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
progress {
  width: 100%;
  accent-color: var(--primary);
}
img {
  width: 100%;
  max-height: 70vh;
  background: var(--divider);
  object-fit: contain;
}
audio {
  width: calc(100% - 32px);
  margin: 16px 16px 0;
}
pre {
  max-height: 50vh;
  padding: 16px;
  overflow: auto;
  border-bottom: 1px solid var(--divider);
  font: inherit;
  white-space: pre-wrap;
}
footer {
  display: grid;
  gap: 12px;
  font-size: 0.875rem;
  text-align: center;
}
