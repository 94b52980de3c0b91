.seek-bar {
  appearance: none;
  width: 100%;
  height: 100%;
  margin: 0;
  background: transparent center / 100% 3px no-repeat;
  cursor: pointer;
}

.seek-bar::-webkit-slider-thumb {
  appearance: none;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: currentColor;
}

.seek-bar::-moz-range-thumb {
  width: 12px;
  height: 12px;
  border: 0;
  background: currentColor;
}
