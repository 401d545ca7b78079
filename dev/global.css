@tailwind base;
@tailwind components;
@tailwind utilities;

/* Match the phone: Korean wraps between words, and a text field draws its own focus border. */
body {
  word-break: keep-all;
}

input,
textarea {
  outline: none;
}

/* Match the phone: a multiline field grows with its text. */
textarea {
  field-sizing: content;
}
