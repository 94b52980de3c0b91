:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
  border-radius: 6px;
}

/* A text field shows its focus by its caret and its own border. */
input:not([type]):focus-visible,
input:not([type='range'], [type='checkbox']):focus-visible,
textarea:focus-visible,
[role='dialog'] > :focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

input,
textarea {
  caret-color: var(--accent);
}
