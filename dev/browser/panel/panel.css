.dev-page {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  box-sizing: border-box;
  min-width: fit-content;
  min-height: 100vh;
  padding: 24px;
  background: #202126;
  color: #f4f7f8;
  font:
    13px/1.4 -apple-system,
    Inter,
    system-ui,
    sans-serif;

  iframe {
    position: sticky;
    top: 24px;
    flex: none;
    width: 393px;
    height: min(852px, 100vh - 48px);
    border: 0;
    border-radius: 40px;
  }
}

.dev-panel {
  width: 420px;

  h2 {
    margin: 20px 0 8px;
    font-size: 14px;
  }
  h2:first-child {
    margin-top: 0;
  }
  p {
    margin: 0;
    color: #a3b1b5;
  }
  [role='alert'] {
    color: #ff8585;
  }
  code {
    color: #a3b1b5;
    font-size: 10px;
  }
  ul {
    display: grid;
    gap: 8px;
    margin: 0;
    padding: 0;
  }
  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 8px 12px;
    border-radius: 8px;
    background: #14161b;
  }
  .controls {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  button,
  select {
    padding: 8px 10px;
    border: 1px solid #3a3e46;
    border-radius: 8px;
    background: #191b22;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  select {
    width: 100%;
  }
  button:hover {
    border-color: #d6a832;
  }
  button:disabled {
    opacity: 0.5;
    cursor: progress;
  }
}
