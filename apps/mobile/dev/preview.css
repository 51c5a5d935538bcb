/* On the phone, a multiline field grows with its text and a selection has the theme's colour. */
textarea {
  field-sizing: content;
}

::selection {
  background: rgb(95 212 180 / 35%);
}
