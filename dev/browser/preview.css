html {
  background: #3d3429;
  color-scheme: light dark;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

:lang(ja) {
  line-break: strict;
}

:lang(ko) {
  word-break: keep-all;
}

body {
  max-width: 430px;
  margin: 0 auto !important;
  /* Makes the body contain fixed elements, such as sheets. */
  transform: translateZ(0);
}

.preview-date-input {
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid var(--color-borderStrong);
  border-radius: 12px;
  background: var(--color-surface);
  color: var(--color-textPrimary);
  font: 19px CrimsonText-Regular;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
.safe-area > [style*='safe-area-inset-top'] {
  padding: 50px 0 34px !important;
}

/* The status bar and the home indicator: black over a light screen, white over a dark one. */
.safe-area::before,
.safe-area::after {
  content: '';
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(9);
}

.safe-area::before {
  inset: 20px 32px auto 46px;
  height: 16px;
  mask:
    url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='40' height='16'><text y='14' font-family='sans-serif' font-size='15' font-weight='600'>9:41</text></svg>")
      left no-repeat,
    url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='54' height='16'><path d='M2 13v-2M7 13V8.5M12 13V6M17 13V3.5' stroke='black' stroke-width='3' stroke-linecap='round'/><rect x='27' y='2' width='23' height='12.5' rx='4'/><rect x='51' y='6' width='2' height='4.5' rx='1'/></svg>")
      right no-repeat;
}

.safe-area::after {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
}
