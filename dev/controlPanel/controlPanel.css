.preview-page {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  overflow: auto;
  padding: 12px;
  background: #e2e8f0;
  color: #0f172a;
  font: 14px/20px Inter-Regular;

  iframe {
    box-sizing: content-box;
    width: 390px;
    height: min(844px, 100vh - 44px);
    border: 10px solid #0f172a;
    border-radius: 36px;
    background: #fafbfc;
  }

  aside {
    display: grid;
    gap: 12px;
    width: 320px;
  }

  h1 {
    font: 24px Inter-Bold;
  }

  h2 {
    color: #5b6b82;
    font: 11px Inter-SemiBold;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  section {
    display: grid;
    gap: 12px;
    padding: 16px;
    border-radius: 16px;
    background: #ffffff;
  }

  legend {
    margin-bottom: 4px;
    font-family: Inter-Medium;
  }

  label {
    display: inline-flex;
    gap: 6px;
    align-items: center;
    margin-right: 14px;
  }

  button {
    padding: 10px;
    border: 1px solid #e2e8f0;
    border-radius: 12px;
    font-family: Inter-SemiBold;
  }

  output:empty {
    display: none;
  }

  p {
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  a {
    color: #2563eb;
    text-decoration: underline;
  }
}
