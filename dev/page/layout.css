.dev-page {
  --text: #1c2127;
  --muted: #555e69;
  --border: #c9ced4;
  --accent: #1d5fa8;
  --active: #17753c;
  flex: 1;
  overflow: auto;
  background: #eef0f2;
  color: var(--text);
  font:
    13px/1.4 Roboto,
    system-ui,
    sans-serif;
}

.dev-page main {
  display: flex;
  flex-wrap: wrap;
  gap: 14px 28px;
  max-width: 1344px;
  margin: 0 auto;
  padding: 16px 24px;
}

.dev-page :is(h1, h2, p) {
  margin: 0;
}

.dev-page main > header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 16px;
  width: 100%;
  color: var(--muted);
}

.dev-page h1 {
  color: var(--text);
  font-size: 21px;
}

.dev-page section > header {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 36px;
}

.dev-page h2 {
  flex: 1;
  font-size: 15px;
}

.bezel {
  display: flex;
  padding: 12px 0 12px 20px;
  border-radius: 28px;
  background: #0b0c0e;
  box-shadow:
    inset 0 0 0 2px #4a4f57,
    0 6px 16px rgb(0 0 0 / 20%);
}

.bezel iframe {
  border: 0;
  border-radius: 6px;
  background: #17120e;
}

.bezel nav {
  display: grid;
  align-content: center;
  gap: 28px;
}

.dev-page .bezel button {
  width: 44px;
  height: 44px;
  padding: 13px;
  border: 0;
  background: none;
  fill: #aab1ba;
}

.dev-page .bezel button:hover {
  fill: white;
}

.indicators {
  display: flex;
  gap: 32px;
  padding: 12px 20px 0;
  color: var(--muted);
}

.indicators output {
  display: block;
  font-weight: 700;
}

.indicators output[data-active='true'] {
  color: var(--active);
}

.server {
  flex: 1 1 380px;
  max-width: 640px;
}

.monitor {
  position: relative;
  overflow: hidden;
  aspect-ratio: 16 / 9;
  margin-bottom: 6px;
  border-radius: 4px;
  background: #2a3038;
}

.monitor :is(video, p) {
  position: absolute;
  width: 100%;
  height: 100%;
}

.monitor p {
  display: grid;
  place-content: center;
  background: rgb(20 24 29 / 70%);
  color: white;
  font-size: 15px;
}

.monitor button {
  position: absolute;
  top: 8px;
  right: 8px;
}

.setup-values span {
  width: 76px;
  color: var(--muted);
}

.setup-values code {
  flex: 1;
  user-select: all;
}

.switches {
  width: 100%;
}

.groups {
  columns: 220px;
  column-gap: 36px;
  column-rule: 1px solid #e2e5e9;
  padding: 14px 18px 2px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: white;
}
