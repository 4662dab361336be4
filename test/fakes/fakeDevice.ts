/** `permissionAnswer` is what the rider taps in the system dialog. */
export function createFakeLocation({
  position = null,
  permission = 'granted',
  permissionAnswer = 'granted',
} = {}) {
  const watchers = new Set();
  const location = {
    watchers,
    getPermission: async () => permission,
    requestPermission: async () => (permission = permissionAnswer),
    getRecentPosition: jest.fn(async () => position),
    watchPosition: jest.fn((onPosition) => {
      watchers.add(onPosition);
      return () => watchers.delete(onPosition);
    }),
    openSystemSettings: jest.fn(async () => undefined),
    moveTo(newPosition) {
      position = newPosition;
      watchers.forEach((onPosition) => onPosition(newPosition));
    },
  };
  return location;
}

export function createFakeConnectivity() {
  const watchers = new Set();
  let isOnline = true;
  return {
    watchConnectivity(onChange) {
      watchers.add(onChange);
      onChange(isOnline);
      return () => watchers.delete(onChange);
    },
    setOnline(newValue) {
      isOnline = newValue;
      watchers.forEach((onChange) => onChange(newValue));
    },
  };
}
