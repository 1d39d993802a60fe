// A "turn" is a position on a circle, from 0 at the top, clockwise to 1.

export function getCirclePoint({ center, radius }, turn) {
  const angle = turn * 2 * Math.PI;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}

/** Returns the SVG path of the clockwise arc of `circle` from `startTurn` to `endTurn`. */
export function buildArcPath(circle, startTurn, endTurn) {
  const start = getCirclePoint(circle, startTurn);
  const end = getCirclePoint(circle, endTurn);
  const largeArcFlag = endTurn - startTurn > 0.5 ? 1 : 0;
  return `M${start.x} ${start.y}A${circle.radius} ${circle.radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
