/* Makes the browser preview behave like a phone. Native bundles ignore this file. */

/* A covered screen keeps its size, so that its list keeps its scroll offset and does not mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* Fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text. */
textarea {
  field-sizing: content;
}
