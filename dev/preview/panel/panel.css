body {
  margin: 0;
  background: #d9d2c7;
  color: #221d18;
  font:
    15px/20px SourceSans3-Regular,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
  align-items: flex-start;
  padding: 24px;
}
iframe {
  width: 390px;
  height: 844px;
  border: 8px solid #221d18;
  border-radius: 48px;
  background: #f6f0e6;
}
aside {
  display: grid;
  gap: 12px;
  width: 360px;
}
section {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #fffcf7;
}
h2 {
  margin: 0;
  font:
    17px/23px Bitter-Bold,
    serif;
}
p {
  margin: 0;
  color: #665b4e;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
label,
.row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
select,
input,
button {
  font: inherit;
  accent-color: #a3410c;
}
select {
  width: 180px;
}
button {
  flex: 1;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: #ede3d3;
  cursor: pointer;
}
a {
  color: #a3410c;
  overflow-wrap: anywhere;
}
