* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--sunken);
  color: var(--text);
  font:
    1.0625rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
ul,
blockquote,
fieldset {
  margin: 0;
  padding: 0;
}

h1,
h2,
strong,
label,
legend {
  font-weight: 600;
}

h1 {
  outline: none;
  font-size: 1.875rem;
  line-height: 1.25;
}

h2,
legend {
  padding: 0;
  font-size: 1.25rem;
  line-height: 1.3;
}

ul {
  list-style: none;
}

a {
  color: var(--action);
}

fieldset {
  min-width: 0;
  border: 0;
}

blockquote {
  padding-left: 0.75rem;
  border-left: 3px solid var(--accent);
}

dialog::backdrop {
  background: var(--scrim);
}

:focus-visible:not(h1) {
  outline: 3px solid var(--action);
  outline-offset: 2px;
}

/* A field's ring takes its border's place, clear of the label and the hint. */
:is(input:not([type='checkbox']), select, textarea):focus-visible {
  outline-offset: -2px;
}

[aria-busy='true'] {
  cursor: progress;
}

/* Layout */

.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;

  &.close {
    gap: 0.5rem;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 0.75rem;
  align-items: center;

  &.apart {
    justify-content: space-between;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
  gap: 1rem;
}

.card {
  padding: 1.25rem;
  border: 1px solid var(--divider);
  border-radius: 1rem;
  background: var(--raised);
  color: inherit;
}

.narrow {
  width: min(30rem, 100%);
  margin-inline: auto;
}

.lines > li {
  padding-block: 0.625rem;

  & + li {
    border-top: 1px solid var(--divider);
  }
}

/* Text */

.quiet {
  color: var(--quiet);
  font-weight: 400;
}

.written {
  white-space: pre-wrap;
}

.empty {
  padding-block: 1.5rem;
  color: var(--quiet);
}

.fault {
  color: var(--error);
}

.failure {
  padding: 0.5rem 0.75rem;
  border-radius: 0.75rem;
  background: var(--errorGround);
  color: var(--error);
}

.badge {
  padding: 0.125rem 0.625rem;
  border: 1px solid;
  border-radius: 1rem;
  color: var(--action);
  font-size: 0.9375rem;

  &.premium {
    color: var(--premium);
  }

  &.error {
    color: var(--error);
  }
}

.confirmation {
  position: fixed;
  inset: auto 1rem 1rem;
  width: fit-content;
  margin: auto;
  padding: 0.75rem 1.25rem;
  border-radius: 0.875rem;
  background: var(--text);
  color: var(--ground);
  pointer-events: none;
}

/* Controls */

button,
.button,
.tabs a {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 3rem;
  padding: 0.5rem 1rem;
  border: 1px solid var(--border);
  border-radius: 0.875rem;
  background: none;
  color: var(--action);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    box-shadow: inset 0 0 0 1px var(--action);
  }

  &:active,
  &:disabled {
    opacity: 0.7;
  }

  &.primary {
    border-color: var(--action);
    background: var(--action);
    color: var(--onAction);
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;

  a {
    padding-inline: 0.75rem;
    border-color: transparent;
    color: var(--quiet);
  }

  a:not([aria-current='false']) {
    border-color: var(--action);
    background: var(--tint);
    color: var(--action);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;

  :is(input, select, textarea) {
    width: 100%;
    min-height: 3rem;
    padding: 0.5rem 0.75rem;
    border: 1px solid var(--border);
    border-radius: 0.75rem;
    background: var(--ground);
    color: inherit;
    font: inherit;
    resize: vertical;
  }

  [aria-invalid='true'] {
    border: 2px solid var(--error);
  }
}

.tick {
  display: flex;
  gap: 0.75rem;
  align-items: center;
  min-height: 3rem;

  input {
    flex: none;
    width: 1.5rem;
    height: 1.5rem;
    margin: 0;
    accent-color: var(--action);
  }
}
