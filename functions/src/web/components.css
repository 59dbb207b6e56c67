.brand {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  font: var(--headingFont);
  text-decoration: none;

  &::before {
    content: '';
    width: 36px;
    height: 36px;
    background: url('../../../assets/logo.svg');
  }
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--surfaceMuted);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.divided > * + * {
  border-top: 1px solid var(--border);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 12px 16px;
  outline-offset: -4px;
  text-decoration: none;
}

:is(a, summary).row {
  &:hover,
  &:active {
    background: var(--background);
  }

  &:focus-visible {
    border-radius: 16px;
  }
}

.row-text {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

.badge {
  flex: none;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--surfaceMuted);
  color: var(--text);
  font: var(--tabFont);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 14px;
  font: var(--labelFont);
}

/* Tones of a badge or a notice. */
.secondary {
  background: var(--secondary);
  color: var(--onSecondary);
}

.accent {
  background: var(--accentSoft);
  color: var(--accentText);
}

.danger {
  background: var(--dangerSoft);
  color: var(--danger);
}

.state-message {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 460px;
  margin: 0 auto;
  padding: 40px 20px;
  text-align: center;
  text-wrap: balance;

  p:not(:last-child) {
    margin-bottom: 12px;
  }
}

.state-illustration {
  margin: 16px 0 28px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 50%;
  outline: 1px dashed var(--border);
  outline-offset: 16px;

  .icon {
    display: block;
    box-sizing: content-box;
    width: 44px;
    height: 44px;
    padding: 26px;
    overflow: visible;
    border-radius: 50%;
    background: var(--secondary);
    color: var(--onSecondary);
  }
}
