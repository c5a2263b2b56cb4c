.dev-page fieldset {
  margin: 0;
  padding: 0 0 12px;
  border: 0;
  break-inside: avoid;
}

.dev-page legend {
  padding: 0;
  color: var(--accent);
  font-weight: 700;
}

.dev-page :is(.row, .buttons) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
}

.dev-page .buttons button {
  flex: 1;
}

.dev-page :is(button, select) {
  height: 26px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: white;
  color: inherit;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}

.dev-page :is(button, select):hover {
  border-color: var(--accent);
}

.dev-page button:active {
  background: #dde8f5;
}

.dev-page fieldset select {
  width: 98px;
  padding: 0 4px;
}

.dev-page fieldset output {
  color: var(--muted);
}

.dev-page [role='switch'] {
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, white 7px, transparent 8px) left / 20px no-repeat #868f99;
  cursor: pointer;
  transition: background-position 0.1s;
}

.dev-page [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
