.container {
  max-width: 1200px;
  margin: 0 auto;
  padding-inline: 20px;
}

main.container {
  padding-block: 24px;
}

.top-bar {
  padding-block: 8px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);

  .container {
    min-height: 48px;
    row-gap: 0;
  }
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.trailing {
  margin-left: auto;
}

.single-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.multiline {
  white-space: pre-wrap;
}

.sign-in {
  align-content: center;
  max-width: 460px;
  min-height: 90vh;
  margin: 0 auto;
  padding: 20px;

  .card {
    padding: 24px;
  }
}

.queue-filters {
  justify-content: space-between;
}

.queue-row time {
  min-width: 128px;
  text-align: right;
}

@media (width < 700px) {
  .queue-row {
    flex-wrap: wrap;
    gap: 8px;

    .row-text {
      flex-basis: 100%;
    }

    time {
      min-width: 0;
      margin-left: auto;
    }

    .icon {
      display: none;
    }
  }
}

.skeleton-row {
  display: grid;
  gap: 12px;
  padding: 16px;

  &::before,
  &::after {
    content: '';
    width: 30%;
    height: 14px;
    border-radius: 7px;
    background: var(--surfaceMuted);
  }

  &::after {
    width: 60%;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton-row {
    animation: pulse 0.9s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
