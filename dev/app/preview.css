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

/* A switch has the size and shape that it has on a phone. Its children are the track, the thumb and the input. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  top: 2px;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background-color: white !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 22px !important;
}
