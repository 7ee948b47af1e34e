body {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  color: #0a2a43;
  background: #dce6ed;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0b1822;
  border-radius: 36px;
}

form {
  display: grid;
  gap: 16px;
  width: 280px;
}

h1,
p {
  margin: 0;
}

label:not(.inline) {
  display: grid;
  gap: 4px;
}

input,
select,
button {
  padding: 8px;
  font: inherit;
}
