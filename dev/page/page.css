/* Prefixed, because Unistyles puts the launcher's theme on :root too. */
:root {
  --page-ground: #e9ebee;
  --page-surface: #ffffff;
  --page-line: #c9ced6;
  --page-edge: #7d8694;
  --page-text: #171a1f;
  --page-dim: #515966;
  --page-accent: #1c4fd8;
  --page-on-accent: #ffffff;
  --page-sans: system-ui, sans-serif;
  --page-mono: JetBrainsMono_400Regular, monospace;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page-ground: #181b20;
    --page-surface: #242830;
    --page-line: #383e49;
    --page-edge: #737d8c;
    --page-text: #e8eaee;
    --page-dim: #a6aebb;
    --page-accent: #93b4ff;
    --page-on-accent: #0d1526;
  }
}

body {
  min-height: 100dvh;
  margin: 0;
  background: var(--page-ground);
}

.page {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 48px;
  padding: 24px;
}

@media (max-width: 600px) {
  .page {
    gap: 0;
    padding: 0;
  }
}
