const SQUARE_METRES_PER_PYEONG = 400 / 121;

export function toPyeong(squareMetres: number): number {
  return Math.round(squareMetres / SQUARE_METRES_PER_PYEONG);
}

export function formatDistance(metres: number): string {
  const rounded = Math.round(metres);
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}
