.panel {
  color: var(--text);
  font:
    13px/18px var(--text-face),
    system-ui,
    sans-serif;
  scrollbar-width: thin;
}

.panel h1 {
  margin: 0;
  font:
    22px/30px var(--display-face),
    serif;
}

.panel h2 {
  margin: 0;
  color: var(--accent);
  font:
    11px/16px var(--strong-face),
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.panel p {
  margin: 0;
  color: var(--quiet);
  overflow-wrap: anywhere;
}

.panel-status {
  min-height: 18px;
  margin: 2px 0 12px;
}

.panel-status p[data-testid] {
  color: var(--accent);
}

.panel-status p[data-testid="dev-error"] {
  color: var(--danger);
}

.panel-groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
  gap: 10px;
}

.panel section {
  display: grid;
  align-content: start;
  gap: 6px;
  padding: 12px 14px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--ground);
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 24px;
}

.panel-row input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}

.panel-row select {
  width: 160px;
  height: 28px;
  padding: 0 6px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--panel);
  color: inherit;
  font: inherit;
}

.panel-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel-button {
  position: relative;
  padding: 5px 11px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel-button:hover {
  background: var(--raised);
}

.panel-button:disabled {
  background: none;
  opacity: 0.4;
  cursor: default;
}

.panel-button input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  pointer-events: none;
}

.panel :focus-visible,
.panel-button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
