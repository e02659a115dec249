#root {
  outline: 100vw solid rgb(128 128 150 / 22%);
  max-width: 390px;
  margin: 0 auto;
}

div.map-marker {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  border: 3px solid;
  border-radius: 50%;
  font: 13px Geist_500Medium;
}

div.map-place {
  display: flex;
  justify-content: center;
  font: 11px Geist_500Medium;
  white-space: nowrap;
}
