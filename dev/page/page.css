:root {
  --ground: #e9ebee;
  --surface: #ffffff;
  --line: #c9ced6;
  --edge: #7d8694;
  --text: #171a1f;
  --dim: #515966;
  --accent: #1c4fd8;
  --on-accent: #ffffff;
  --sans: system-ui, sans-serif;
  --mono: JetBrainsMono_400Regular, monospace;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #181b20;
    --surface: #242830;
    --line: #383e49;
    --edge: #737d8c;
    --text: #e8eaee;
    --dim: #a6aebb;
    --accent: #93b4ff;
    --on-accent: #0d1526;
  }
}

body {
  margin: 0;
}

/* The launcher paints the body in its own theme, taking it for its window. */
#root {
  min-height: 100dvh;
  background: var(--ground);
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
