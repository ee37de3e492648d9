body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  background: #c9d2d3;
  color: #161d1e;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#phone {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 24px);
  border: 0;
  border-radius: 32px;
  background: #f2f6f6;
  box-shadow: 0 12px 40px #00202240;
}
#panel {
  width: 400px;
  height: min(844px, 100dvh - 24px);
  overflow-y: auto;
}
section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
h2,
p {
  width: 100%;
  margin: 0;
  font-size: inherit;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  width: 100%;
}
button,
select,
input {
  font: inherit;
  accent-color: #006970;
}
button {
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: #cce8ea;
  cursor: pointer;
}
button:disabled {
  cursor: default;
}

@media (max-width: 840px) {
  #phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  #panel {
    display: none;
  }
}
