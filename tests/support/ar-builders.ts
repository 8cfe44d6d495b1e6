export function buildTranslationMatrix([x, y, z]) {
  return [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, x, y, z, 1];
}

export function buildHit(kind, position) {
  return { kind, transform: buildTranslationMatrix(position) };
}

/** A tracking frame from a camera at the origin that looks along −z with a 90° field of view. */
export function buildFrame(overrides = {}) {
  return {
    timestampMs: 0,
    trackingState: 'tracking',
    trackingReason: 'NONE',
    viewMatrix: buildTranslationMatrix([0, 0, 0]),
    projectionMatrix: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, -1, -1, 0, 0, -0.02, 0],
    centerHits: [buildHit('plane', [0, 0, -1])],
    anchors: [],
    hasLidar: false,
    hasTorch: true,
    ...overrides,
  };
}

/** Returns the anchors of `positions`, each with its index as its id. */
export function buildAnchors(positions) {
  return positions.map((position, index) => ({ id: String(index), position, isTracked: true }));
}
