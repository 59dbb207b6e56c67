.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 54px;
  padding: 0 24px;
  border-radius: 14px;
  background: var(--surfaceMuted);
  font: var(--buttonFont);
  text-decoration: none;

  &.primary {
    background: var(--accent);
    color: var(--onAccent);
  }

  &.destructive {
    background: var(--dangerSoft);
    color: var(--danger);
  }
}

.text-button {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 48px;
  border-radius: 4px;
  color: var(--accentText);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    text-decoration: underline;
  }
}

:is(.button, .chip):hover {
  filter: brightness(0.96);
}

:is(.button, .chip, .text-button):active {
  opacity: 0.8;
}

button:disabled {
  opacity: 0.5;
  pointer-events: none;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 4px 16px;
  border-radius: 24px;
  background: var(--surfaceMuted);
  font: var(--labelFont);
  text-decoration: none;
  cursor: pointer;

  &[aria-current='true'] {
    background: var(--text);
    color: var(--surface);
  }
}

.segments {
  display: flex;
  padding: 4px;
  border-radius: 14px;
  background: var(--surfaceMuted);

  a {
    padding: 12px 20px;
    border-radius: 12px;
    color: var(--textMuted);
    font-weight: 600;
    text-decoration: none;
    white-space: nowrap;
  }

  a:hover {
    color: var(--text);
  }

  a[aria-current='true'] {
    background: var(--surfaceSelected);
    color: var(--text);
    box-shadow: 0 1px 3px var(--shadow);
  }
}

.field {
  display: grid;
  gap: 8px;
  font-weight: 600;

  input,
  textarea {
    width: 100%;
    min-height: 54px;
    padding: 12px 16px;
    border: 1px solid var(--textMuted);
    border-radius: 14px;
    outline-offset: -1px;
    background: var(--surface);
    color: inherit;
    font: var(--bodyFont);
    resize: none;
  }

  .code-input {
    font: var(--titleFont);
    letter-spacing: 8px;
    text-align: center;
  }
}

dialog {
  width: 520px;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--background);
  color: inherit;

  .button {
    flex-grow: 1;
  }

  &::backdrop {
    background: var(--scrim);
  }
}
