body {
  display: flex;
  align-items: flex-start;
  justify-content: safe center;
  gap: 32px;
  margin: 0;
  padding: 16px 0;
  background: #dde1e9;
  color: #14294b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#phone {
  position: sticky;
  top: 16px;
  max-width: 100vw;
  max-height: calc(100vh - 32px);
  border: 0;
  border-radius: 24px;
  box-shadow: 0 0 0 6px #0b1424;
}
aside {
  flex: none;
  width: 300px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 20px 0 8px;
  font-size: 14px;
}
button:disabled {
  opacity: 0.5;
}
#samples {
  margin: 0;
  padding: 0;
  border: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
button,
select {
  padding: 6px 10px;
  border: 1px solid #b9c2d0;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 6px;
}
select {
  width: 150px;
}
