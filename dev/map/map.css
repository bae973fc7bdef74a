.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  user-select: none;
}

.map svg {
  display: block;
}

.map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
