export function buildTranslationMatrix([x, y, z]) {
  return [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, x, y, z, 1];
}

export function buildHit(kind, position) {
  return { kind, transform: buildTranslationMatrix(position) };
}
