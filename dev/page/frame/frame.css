.frame {
  position: sticky;
  top: 24px;
  flex: none;
  width: calc(360px * var(--scale));
  height: calc(780px * var(--scale));
  overflow: clip;
  border-radius: 18px;
  box-shadow:
    0 0 0 7px #0b0c0e,
    0 0 0 9px #5a616d;
}

.frame-screen {
  display: flex;
  flex-direction: column;
  width: 360px;
  height: 780px;
  background: #000000;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

@media (max-width: 820px) {
  .frame {
    position: static;
  }
}

@media (max-width: 600px) {
  .frame,
  .frame-screen {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
    transform: scale(1);
  }
}

.frame-windows,
.frame-app,
.frame-launcher {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  isolation: isolate;
}

.frame-launcher[inert],
.frame-launcher[inert] * {
  visibility: hidden;
}

/* As on Android, moving a scroll view does not redraw what is in it. */
.frame-launcher [role="log"] > * {
  contain: content;
}

/* Android's own surfaces look unlike the launcher, so that nobody takes one for the other. */
.system {
  box-sizing: border-box;
  background: #16181c;
  color: #e8eaee;
  font: 14px / 1.4 var(--page-sans);
}

:where(.system) button {
  min-height: 40px;
  padding: 0 18px;
  border: 0;
  border-radius: 20px;
  background: #3b4250;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system button:active {
  background: #566074;
}

.system:focus-visible,
.system :focus-visible {
  outline: 2px solid #93b4ff;
  outline-offset: -2px;
}

.status-bar {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  height: 24px;
  padding: 0 16px;
  border: 0;
  color: #b9c0cc;
  font-size: 11px;
  cursor: pointer;
}

.navigation-bar {
  display: grid;
  flex: none;
  grid-template-columns: repeat(3, 1fr);
}

.navigation-bar button {
  display: grid;
  place-items: center;
  min-height: 32px;
  background: none;
}

.navigation-bar svg {
  width: 16px;
  fill: none;
  stroke: #b9c0cc;
  stroke-width: 1.6;
  stroke-linejoin: round;
}

/* With the navigation bar beneath it, the keyboard covers 300 dp. */
.keyboard {
  display: grid;
  flex: none;
  gap: 6px;
  height: 268px;
  padding: 8px 4px 4px;
}

.keyboard div {
  display: flex;
  gap: 4px;
}

.keyboard button {
  flex: 1;
  min-width: 0;
  padding: 0;
  border-radius: 6px;
  background: #2a2e36;
  color: #b9c0cc;
}

.keyboard button::before {
  content: attr(data-key);
}

.keyboard [data-key="space"] {
  flex: 5;
}

.keyboard [data-key="del"],
.keyboard [data-key="enter"] {
  flex: 2;
}

.placeholder {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px;
  background: #232a38;
  text-align: center;
  overflow-wrap: anywhere;
}

.placeholder h2 {
  margin: 0;
  font-size: 28px;
  font-weight: 500;
}

.placeholder p,
.shade p {
  margin: 0;
  color: #b9c0cc;
}

.placeholder code {
  font: 12px / 1.5 var(--page-mono);
}

.lock-screen {
  background: #0b0c0e;
}

.lock-screen h2 {
  font-size: 64px;
  font-weight: 300;
}

.shade {
  position: absolute;
  inset: 0;
  padding: 12px;
  overflow-y: auto;
}

.shade p {
  margin-top: 48px;
  text-align: center;
}

.shade ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.shade li {
  margin-bottom: 8px;
  border-radius: 20px;
  background: #2a2e36;
}

.shade-body {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 14px 18px 6px;
  background: none;
  text-align: start;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.shade-actions {
  display: flex;
  gap: 8px;
  padding: 0 8px 8px 14px;
}

.shade-body small,
.shade-remove {
  color: #b9c0cc;
  font-size: 12px;
}

.shade-remove {
  margin-left: auto;
  padding: 0 10px;
  background: none;
}
