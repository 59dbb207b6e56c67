/* Keeps a focused control clear of the decision bar. */
.review-columns * {
  scroll-margin-bottom: 120px;
}

.back-link {
  justify-self: start;
  margin: -12px 0 -16px -4px;
}

.review-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 24px;
  margin-top: 8px;
}

.sections {
  gap: 24px;
}

audio {
  width: 100%;
  height: 48px;
}

.sentence {
  display: flex;
  align-items: baseline;
  gap: 8px;
  padding: 4px 16px;

  > .caption {
    flex: none;
    width: 18px;
  }

  &.reported {
    background: var(--accentSoft);
  }

  &[aria-current='true'] {
    box-shadow: inset 4px 0 var(--accentText);
  }

  &[aria-current='true'] textarea {
    border-color: var(--border);
    background: var(--surface);
  }

  .chips {
    margin-top: 8px;
  }

  .toolbar,
  p {
    padding-inline: 8px;
  }
}

.sentence-label {
  padding: 4px 8px;
  color: var(--accentText);
  font: var(--labelFont);
}

.sentence-text {
  width: 100%;
  min-height: 48px;
  padding: 8px;
  border: 1px solid transparent;
  border-radius: 12px;
  outline-offset: -1px;
  background: none;
  color: inherit;
  font: var(--transcriptFont);
  text-align: left;
  field-sizing: content;
  resize: none;
  user-select: text;

  &:hover {
    border-color: var(--border);
  }

  &.removed {
    color: var(--textMuted);
    text-decoration: line-through;
  }
}

.citation {
  padding-inline: 12px;
  border: 1px solid var(--border);
  background: var(--surface);
  font: var(--captionFont);

  input {
    flex: none;
    width: 18px;
    height: 18px;
    accent-color: var(--accentText);
  }
}

.extract {
  position: relative;
  max-height: 280px;
  padding: 12px 16px;
  overflow-y: auto;
  border-block: 1px solid var(--border);
  outline-offset: -2px;
  white-space: pre-wrap;
}

mark {
  padding-block: 1px;
  background: var(--accentSoft);
  color: inherit;
  box-shadow: inset 0 -2px var(--accent);
}

.card-footer {
  padding-inline: 16px;

  .icon {
    width: 18px;
  }
}

.decision-bar {
  padding: 12px 16px;
  box-shadow: 0 4px 24px var(--shadow);

  > p {
    flex: 100 1 280px;
  }

  > .button {
    flex-grow: 1;
  }
}

@media (width >= 900px) {
  .review-columns {
    grid-template-columns: minmax(0, 7fr) minmax(0, 5fr);
    grid-template-rows: auto 1fr;
  }

  .source-panel {
    position: sticky;
    top: 16px;
    grid-row: span 2;
    grid-auto-rows: max-content;
    max-height: calc(100vh - 128px);
    overflow-y: auto;
  }

  .decision-bar {
    position: sticky;
    bottom: 0;
    margin-bottom: -24px;
    border-bottom: 0;
    border-radius: 16px 16px 0 0;
  }
}
