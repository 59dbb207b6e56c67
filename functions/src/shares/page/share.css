@import '../../web/base.css';
@import '../../web/components.css';

body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 24px;
  max-width: 600px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px;
}

hgroup p {
  margin-bottom: 4px;
  color: var(--accentText);
  font: var(--labelFont);
}

h3 {
  font: var(--headingFont);
}

img {
  position: relative;
  display: block;
  width: 100%;
  background: var(--surfaceMuted);
  object-fit: cover;

  /* Browsers render this only for an image that failed to load. */
  &::after {
    content: attr(alt);
    position: absolute;
    inset: 0;
    display: grid;
    place-items: center;
    background: var(--surfaceMuted);
    color: var(--textMuted);
  }
}

figure {
  position: relative;
}

figcaption a {
  position: absolute;
  right: 0;
  bottom: 0;
  display: flex;
  align-items: end;
  min-height: 48px;
  padding: 8px;
  outline-offset: -4px;
  text-decoration: none;

  span {
    padding: 1px 8px;
    border-radius: 10px;
    background: var(--surface);
    color: var(--textMuted);
    font-size: 0.75rem;
  }
}

footer {
  display: grid;
  gap: 8px;
  padding-top: 24px;
  border-top: 1px solid var(--border);
}

.centered {
  align-self: center;
}

.walk {
  display: flex;
  flex-direction: column;
  gap: 24px;
}

.map {
  aspect-ratio: 5 / 4;

  &::after {
    content: attr(data-error-text);
  }
}

.photo {
  aspect-ratio: 3 / 2;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 12px;
  padding: 16px 12px;
  text-align: center;

  div {
    display: flex;
    flex-direction: column-reverse;
    gap: 2px;
  }
}

.marker {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--text);
  color: var(--surface);
  font-weight: 600;
}

.transcript {
  padding: 0 16px 16px;
  font: var(--transcriptFont);
  font-size: 1.0625rem;
}

.sources {
  border-top: 1px solid var(--border);

  summary {
    color: var(--onSecondary);
  }
}

.license-links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;

  a {
    min-width: 48px;
    padding-block: 14px;
    color: var(--accentText);
    font: var(--labelFont);
  }
}

@media (width >= 960px) {
  body:has(.episodes) {
    max-width: 1100px;
  }

  .walk:has(.episodes) {
    display: grid;
    grid-template-columns: 420px minmax(0, 1fr);
    align-items: start;
    gap: 48px;
  }

  /* Aligns the first episode with the map below a one-line title. */
  .episodes {
    padding-top: 36px;
  }
}

@media (width >= 960px) and (height >= 680px) {
  .overview {
    position: sticky;
    top: 24px;
  }
}
