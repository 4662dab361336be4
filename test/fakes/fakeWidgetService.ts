export function createFakeWidgetService() {
  return { writeSnapshot: jest.fn(async () => undefined) };
}
