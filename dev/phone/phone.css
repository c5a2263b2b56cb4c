.camera-view,
.camera-view canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.launcher,
.system-dialog {
  color: #e8eaed;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

.launcher {
  flex: 1;
  display: grid;
  place-content: center;
  justify-items: center;
  background: linear-gradient(160deg, #27445c, #101c28);
}

.launcher button,
.system-dialog button {
  padding: 8px 18px;
  border: 0;
  border-radius: 18px;
  background: #a8c7fa;
  color: #062e6f;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.system-dialog {
  display: flex;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  width: 70vw;
  max-height: 94vh;
  padding: 14px 20px;
  border: 0;
  border-radius: 20px;
  background: #282a2d;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}

.system-dialog :is(h1, p, ul) {
  margin: 0;
  overflow-wrap: anywhere;
}

.system-dialog h1 {
  font-size: 17px;
  font-weight: 500;
}

.system-dialog ul {
  overflow-y: auto;
}

.system-dialog a {
  color: #a8c7fa;
}

.system-dialog video {
  min-height: 0;
}

.system-dialog footer {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}
