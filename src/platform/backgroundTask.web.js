// A closed tab gets no background time; its outbox is sent at the next launch.
export function defineBackgroundTask() {}

export async function registerBackgroundTask() {}
