.phone {
  display: flex;
  height: 100vh;
  overflow: hidden;
  user-select: none;
  /* Inter would draw the x of 0x as a multiplication sign. */
  font-feature-settings: 'calt' 0;
}

.phone * {
  scrollbar-width: none;
  font-feature-settings: inherit !important;
}

.phone :is(input, textarea) {
  outline: none;
}

/* A multiline TextInput grows with its content on iOS. */
.phone textarea {
  field-sizing: content;
}

/* Outside macOS, the system font stack continues with Segoe UI. Inter is closer to the iOS font. */
@font-face {
  font-family: 'Segoe UI';
  src: local('Inter Regular'), local('Segoe UI');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 500;
  src: local('Inter Medium'), local('Segoe UI');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 600 900;
  src: local('Inter SemiBold'), local('Segoe UI Semibold');
}

@font-face {
  font-family: 'ui-monospace';
  src: local('Menlo Regular'), local('DejaVu Sans Mono'), local('Consolas');
}

/* react-native-safe-area-context reads its insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 20px !important;
}

@media (min-height: 700px) {
  body > div[style*='safe-area-inset-top'] {
    padding-top: 50px !important;
    padding-bottom: 34px !important;
  }
}

/* FlashList renders every row under `display: none`, so covered screens keep their layout. */
.phone div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Gives the Switch of react-native-web its iOS size and white thumb. */
.phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px 0 0 2px !important;
    background-color: #fff !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}

/* Focusing a field in a sheet that is still opening would scroll the sheet's container. */
.phone [style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

.phone [aria-label^='Reorder'] {
  touch-action: none;
}

.refresh-control {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.system-dialog {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: #252528;
  color: #fff;
  color-scheme: dark;
  font:
    13px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    sans-serif;
  text-align: center;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }

  h2 {
    margin: 20px 16px 6px;
    font-size: 17px;
  }

  p,
  input {
    margin: 0 16px 20px;
  }

  footer {
    display: flex;
    border-top: 1px solid #444;
  }

  button {
    flex: 1;
    height: 44px;
    border: 0;
    background: none;
    color: #5aa9ff;
    font: inherit;
    font-size: 17px;
  }

  button + button {
    border-left: 1px solid #444;
    font-weight: 600;
  }
}
