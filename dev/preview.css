/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout, as on a phone. A list would measure its rows as 0 px high. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
