.panel {
  flex: 1 1 340px;
  max-width: 640px;
  color: var(--page-text);
  font: 14px / 1.45 var(--page-sans);
  container-type: inline-size;
}

.panel,
.panel * {
  box-sizing: border-box;
}

.panel :focus-visible {
  outline: 2px solid var(--page-accent);
  outline-offset: 1px;
}

.panel h1 {
  margin: 0 0 4px;
  font: 22px / 1.3 var(--page-mono);
}

.panel p {
  margin: 0;
  color: var(--page-dim);
}

:where(.panel) :is(button, input, select) {
  min-height: 34px;
  color: var(--page-text);
  font: 14px / 1.2 var(--page-sans);
}

.panel button:enabled {
  cursor: pointer;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 36px;
  margin: 0;
}

.panel > .facts {
  margin: 18px 0 12px;
}

.facts dt,
.field,
.group p {
  color: var(--page-dim);
  font-size: 12px;
}

.facts dd {
  margin: 0;
  font-family: var(--page-mono);
  overflow-wrap: anywhere;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  column-gap: clamp(10px, 4cqw, 28px);
}

.tabs button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--page-dim);
}

.tabs [aria-current="true"] {
  box-shadow: 0 2px 0 var(--page-accent);
  color: var(--page-text);
}

.group {
  display: grid;
  gap: 8px 16px;
  padding: 16px 0;
  border-top: 1px solid var(--page-line);
}

.group h2 {
  margin: 0;
  font-size: 13px;
  font-weight: 600;
}

.group-body {
  display: grid;
  gap: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 6px;
}

.action,
.field input,
.field select {
  padding: 0 12px;
  border: 1px solid var(--page-edge);
  border-radius: 6px;
  background: var(--page-surface);
}

.action:enabled:hover {
  border-color: var(--page-accent);
}

.action:enabled:active {
  background: var(--page-accent);
  color: var(--page-on-accent);
}

.action:disabled {
  opacity: 0.45;
}

.field {
  display: grid;
  flex: 1 1 130px;
  gap: 2px;
}

.field input,
.field select {
  width: 100%;
  min-width: 0;
  margin: 0;
}

.field [type="range"] {
  padding: 0;
  accent-color: var(--page-accent);
}

.switch {
  display: flex;
  flex: 0 0 max(190px, 50% - 3px);
  align-items: center;
  gap: 10px;
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
}

.field + .switch {
  padding-left: 12px;
}

.switch::before {
  content: "";
  flex: none;
  width: 32px;
  height: 18px;
  border-radius: 9px;
  background:
    radial-gradient(circle, var(--page-surface) 6px, transparent 7px) left / 18px no-repeat
    var(--page-edge);
}

.switch[aria-checked="true"]::before {
  background-color: var(--page-accent);
  background-position: right;
}

@container (min-width: 560px) {
  .group {
    grid-template-columns: 140px 1fr;
  }

  .group h2 {
    padding-top: 8px;
  }
}

@media (max-width: 600px) {
  .panel {
    padding: 24px 16px;
  }

  :where(.panel) :is(button, input, select) {
    min-height: 44px;
  }
}
