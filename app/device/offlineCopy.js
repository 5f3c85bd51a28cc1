// A phone's app is whole on the device, and its store updates it.
export function keepOfflineCopy() {}

export async function restartWithUpdate() {}
