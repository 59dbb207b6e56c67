/* scripts/functionAssets.ts declares the palette's custom properties. */

@font-face {
  font-family: Bitter;
  font-display: swap;
  src: url('../../../assets/fonts/Bitter-Regular.ttf');
}

@font-face {
  font-family: Bitter;
  font-weight: 700;
  font-display: swap;
  src: url('../../../assets/fonts/Bitter-Bold.ttf');
}

@font-face {
  font-family: 'Source Sans 3';
  font-display: swap;
  src: url('../../../assets/fonts/SourceSans3-Regular.ttf');
}

@font-face {
  font-family: 'Source Sans 3';
  font-weight: 600;
  font-display: swap;
  src: url('../../../assets/fonts/SourceSans3-SemiBold.ttf');
}

/* The app's text variants. */
:root {
  --serif: Bitter, Georgia, serif;
  --sansSerif: 'Source Sans 3', system-ui, sans-serif;
  --displayFont: 700 2rem/1.19 var(--serif);
  --titleFont: 700 1.625rem/1.23 var(--serif);
  --headingFont: 700 1.25rem/1.3 var(--serif);
  --itemTitleFont: 700 1.0625rem/1.35 var(--serif);
  --transcriptFont: 1.1875rem/1.47 var(--serif);
  --bodyFont: 1.0625rem/1.41 var(--sansSerif);
  --captionFont: 0.9375rem/1.33 var(--sansSerif);
  --buttonFont: 600 1.125rem/1.33 var(--sansSerif);
  --labelFont: 600 0.9375rem/1.33 var(--sansSerif);
  --tabFont: 600 0.8125rem/1.23 var(--sansSerif);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: var(--bodyFont);
  overflow-wrap: anywhere;
}

h1 {
  font: var(--displayFont);
}

h2 {
  font: var(--headingFont);
}

strong {
  font-weight: 600;
}

a {
  color: inherit;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

summary {
  list-style: none;
  cursor: pointer;

  &::-webkit-details-marker {
    display: none;
  }
}

details[open] > summary > .icon:last-child {
  rotate: 180deg;
}

:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}

.title {
  font: var(--titleFont);
}

.item-title {
  font: var(--itemTitleFont);
}

.caption {
  color: var(--textMuted);
  font: var(--captionFont);
}

.muted {
  color: var(--textMuted);
}
