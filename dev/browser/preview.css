html {
  background: #3d3429;
  color-scheme: light dark;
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
  border: 1px solid #917c5c;
  border-radius: 12px;
  background: Field;
  color: FieldText;
  font: 17px system-ui;
}
