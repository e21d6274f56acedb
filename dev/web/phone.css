/* Makes the browser lay text out as a phone does. */

/* On a phone, `left` and `right` on Text follow the layout direction. On TextInput they stay physical. */
:not(input, textarea)[style*='text-align: left'] {
  text-align: start !important;
}

:not(input, textarea)[style*='text-align: right'] {
  text-align: end !important;
}

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
