// A browser has no widgets or quick actions.
export function defineWidgets() {}

export async function updateWidgets() {}

export const startHomeScreen = () => () => {};
